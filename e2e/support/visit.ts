import { createCheckedInReservation, createFair } from '../../server/test/fixtures/fairs.ts';
import { createGiftBrand, meetCompany } from '../../server/test/fixtures/gifts.ts';
import { createSeeker, createStaff } from '../../server/test/fixtures/users.ts';
import type { TestServer } from '../../server/test/testServer.ts';

export const ENGLISH = {
  profile: {},
  brandNames: ['Kiso Pay', 'Nagara Shopping Card', 'Owari Coffee Pass', 'Tokai Book Voucher'],
  companyNames: [
    'Kisogawa Precision',
    'Nagara Systems',
    'Ise Bay Foods',
    'Toyohashi Robotics',
    'Mikawa Logistics',
    'Seto Ceramics Lab',
  ],
};

export const JAPANESE = {
  profile: { name: '勅使河原 さくら子', nameKana: 'テシガワラ サクラコ' },
  brandNames: ['木曽ペイ', '長良川ショッピングセンター共通ギフトカード', '尾張珈琲チケット'],
  companyNames: [
    '木曽川精密株式会社',
    '株式会社長良システムズ',
    '伊勢湾フーズ株式会社',
    '豊橋ロボティクス株式会社',
    '三河ロジスティクス株式会社',
    '株式会社瀬戸セラミックス先端材料研究開発センター',
  ],
};

/** Creates a seeker with 900 points, in the afternoon. */
export async function createVisit(server: TestServer, names: typeof ENGLISH) {
  const fair = await createFair(server);
  const [brandName, ...otherBrandNames] = names.brandNames;
  const brand = await createGiftBrand(server, brandName);
  const otherBrands = await Promise.all(
    otherBrandNames.map((name) => createGiftBrand(server, name)),
  );
  const seeker = await createSeeker(server, names.profile);
  const reservation = await createCheckedInReservation(server, seeker, fair, { number: '7K4-M92' });
  for (const name of names.companyNames) {
    server.clock.advanceSeconds(41 * 60);
    await meetCompany(server, seeker, fair, name);
  }
  return { fair, brand, otherBrands, seeker, reservation, staff: await createStaff(server) };
}
