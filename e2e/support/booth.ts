import type { Phone, PhoneOptions } from './phone.ts';

type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

/** Opens the recruiter's app and reads the booth code from the pixels of its screen. */
export async function readBoothCode(openPhone: OpenPhone, recruiter: { token: string }) {
  const phone = await openPhone({ user: recruiter });
  return (await phone.readQrCode()).text;
}

/** Opens the booth scanner from a seeker's tab and shows `code` to it. */
export async function scanBoothCode(phone: Phone, code: string): Promise<void> {
  await phone.pressButton(/^(Scan a booth|ブースをスキャン)$/);
  await phone.scanCode(code);
}

export const JAPANESE_COMPANY_NAME = '株式会社木曽川精密機械テクノロジーズ';

export const JAPANESE_PROFILE = {
  name: '勅使河原 美智子',
  nameKana: 'テシガワラ ミチコ',
  skills:
    '自動車部品メーカーで工程監査と統計的工程管理を担当。3D CAD、QC検定2級、IATF 16949内部監査員。海外工場の立ち上げ支援の経験があります。',
  education: '名古屋市内の工業大学 機械工学科 卒業',
};
