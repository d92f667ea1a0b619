import type { Translation } from '../translation';

export const en = {
  booth: 'Booth {{boothNo}}',
  visits: {
    title: 'Your visit list',
    progress: '{{metCount}} of {{totalCount}} met',
    met: 'Met',
    notMet: 'Not met yet',
  },
};

export const ja: Translation<typeof en> = {
  booth: 'ブース {{boothNo}}',
  visits: {
    title: '訪問リスト',
    progress: '{{totalCount}}社中{{metCount}}社と面談済み',
    met: '面談済み',
    notMet: '未訪問',
  },
};
