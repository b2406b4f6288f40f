/** Fictional clinics. Any match with a real business or address is accidental. */
import type {
  OpeningHoursOutput,
  OpeningPeriod,
  Specialty,
} from '../../../src/api/generated';
import type {LocalizedText} from './menus';
import type {DEMO_STAFF} from './staff';

export type DemoClinic = {
  key: string;
  name: LocalizedText;
  area: LocalizedText;
  address: LocalizedText;
  position: {lat: number; lng: number};
  specialties: Specialty[];
  hasPrivateRoom: boolean;
  autoConfirm: boolean;
  hours: OpeningPeriod;
  closedDay: keyof OpeningHoursOutput;
  photos: string[];
  staff: (keyof typeof DEMO_STAFF)[];
};

export const DEMO_CLINICS: [DemoClinic, ...DemoClinic[]] = [
  {
    key: 'aoba',
    name: {en: 'Aoba Acupuncture', ja: 'あおば鍼灸院'},
    area: {en: 'Ebisu, Tokyo', ja: '東京都渋谷区'},
    address: {
      en: '2-4-1 Ebisu, Shibuya-ku, Tokyo',
      ja: '東京都渋谷区恵比寿2-4-1',
    },
    position: {lat: 35.6467, lng: 139.7101},
    specialties: ['treatment', 'beauty'],
    hasPrivateRoom: true,
    autoConfirm: true,
    hours: {open: '10:00', close: '20:00'},
    closedDay: 'sun',
    photos: ['clinic-01', 'clinic-04', 'clinic-08'],
    staff: ['staff-01', 'staff-07', 'staff-03'],
  },
  {
    key: 'tsukikage',
    name: {en: 'Salon Tsukikage', ja: '美容鍼サロン 月影'},
    area: {en: 'Daikanyama, Tokyo', ja: '東京都渋谷区'},
    address: {
      en: '18-6 Daikanyamacho, Shibuya-ku, Tokyo',
      ja: '東京都渋谷区代官山町18-6',
    },
    position: {lat: 35.6502, lng: 139.7035},
    specialties: ['beauty'],
    hasPrivateRoom: true,
    autoConfirm: true,
    hours: {open: '11:00', close: '21:00'},
    closedDay: 'tue',
    photos: ['clinic-02', 'clinic-08'],
    staff: ['staff-02', 'staff-04'],
  },
  {
    key: 'stride',
    name: {en: 'Stride Sports Clinic', ja: 'ストライド鍼灸治療院'},
    area: {en: 'Meguro, Tokyo', ja: '東京都目黒区'},
    address: {
      en: '3-9-2 Meguro, Meguro-ku, Tokyo',
      ja: '東京都目黒区目黒3-9-2',
    },
    position: {lat: 35.6322, lng: 139.7018},
    specialties: ['sports', 'treatment'],
    hasPrivateRoom: false,
    autoConfirm: false,
    hours: {open: '09:00', close: '22:00'},
    closedDay: 'wed',
    photos: ['clinic-03', 'clinic-07'],
    staff: ['staff-06', 'staff-09'],
  },
  {
    key: 'shirakaba',
    name: {en: 'Shirakaba Acupuncture', ja: 'しらかば鍼灸院'},
    area: {en: 'Sapporo, Hokkaido', ja: '北海道札幌市中央区'},
    address: {
      en: '11-4 Odori-nishi, Chuo-ku, Sapporo',
      ja: '北海道札幌市中央区大通西11-4',
    },
    position: {lat: 43.0591, lng: 141.3411},
    specialties: ['treatment'],
    hasPrivateRoom: true,
    autoConfirm: false,
    hours: {open: '09:00', close: '18:00'},
    closedDay: 'sun',
    photos: ['clinic-04', 'clinic-01'],
    staff: ['staff-05', 'staff-10'],
  },
  {
    key: 'keyaki',
    name: {en: 'Keyaki Clinic', ja: 'けやき通り鍼灸院'},
    area: {en: 'Sendai, Miyagi', ja: '宮城県仙台市青葉区'},
    address: {
      en: '3-2-8 Kokubuncho, Aoba-ku, Sendai',
      ja: '宮城県仙台市青葉区国分町3-2-8',
    },
    position: {lat: 38.2661, lng: 140.8679},
    specialties: ['treatment', 'sports'],
    hasPrivateRoom: false,
    autoConfirm: true,
    hours: {open: '10:00', close: '20:00'},
    closedDay: 'thu',
    photos: ['clinic-01', 'clinic-03'],
    staff: ['staff-10', 'staff-06'],
  },
  {
    key: 'sumida',
    name: {en: 'Sumida Sky Acupuncture', ja: 'すみだ空の鍼灸室'},
    area: {en: 'Oshiage, Tokyo', ja: '東京都墨田区'},
    address: {
      en: '2-7-5 Oshiage, Sumida-ku, Tokyo',
      ja: '東京都墨田区押上2-7-5',
    },
    position: {lat: 35.7121, lng: 139.8135},
    specialties: ['treatment', 'beauty'],
    hasPrivateRoom: true,
    autoConfirm: true,
    hours: {open: '12:00', close: '23:00'},
    closedDay: 'mon',
    photos: ['clinic-07', 'clinic-08'],
    staff: ['staff-03', 'staff-10'],
  },
  {
    key: 'shiokaze',
    name: {en: 'Shiokaze Conditioning', ja: 'しおかぜ鍼灸コンディショニング'},
    area: {en: 'Yokohama, Kanagawa', ja: '神奈川県横浜市中区'},
    address: {
      en: '4-12 Kaigandori, Naka-ku, Yokohama',
      ja: '神奈川県横浜市中区海岸通4-12',
    },
    position: {lat: 35.4506, lng: 139.6388},
    specialties: ['sports'],
    hasPrivateRoom: false,
    autoConfirm: true,
    hours: {open: '08:00', close: '19:00'},
    closedDay: 'mon',
    photos: ['clinic-03', 'clinic-04'],
    staff: ['staff-07', 'staff-09'],
  },
  {
    key: 'yomogi',
    name: {en: 'Yomogi Moxa House', ja: 'お灸と鍼 よもぎ堂'},
    area: {en: 'Nagoya, Aichi', ja: '愛知県名古屋市中区'},
    address: {
      en: '3-15-7 Osu, Naka-ku, Nagoya',
      ja: '愛知県名古屋市中区大須3-15-7',
    },
    position: {lat: 35.1596, lng: 136.9036},
    specialties: ['treatment'],
    hasPrivateRoom: false,
    autoConfirm: false,
    hours: {open: '09:30', close: '18:30'},
    closedDay: 'wed',
    photos: ['clinic-06', 'clinic-08'],
    staff: ['staff-08', 'staff-05'],
  },
  {
    key: 'kamogawa',
    name: {en: 'Kamogawa Machiya Clinic', ja: '町家鍼灸 かもがわ'},
    area: {en: 'Kyoto, Kyoto', ja: '京都府京都市中京区'},
    address: {
      en: '412 Nijo-dori, Nakagyo-ku, Kyoto',
      ja: '京都府京都市中京区二条通412',
    },
    position: {lat: 35.0134, lng: 135.7671},
    specialties: ['treatment', 'beauty'],
    hasPrivateRoom: true,
    autoConfirm: false,
    hours: {open: '10:00', close: '19:00'},
    closedDay: 'thu',
    photos: ['clinic-05', 'clinic-06'],
    staff: ['staff-08', 'staff-02'],
  },
  {
    key: 'hanamizuki',
    name: {en: 'Hanamizuki Beauty Acupuncture', ja: '美容鍼灸 はなみずき'},
    area: {en: 'Umeda, Osaka', ja: '大阪府大阪市北区'},
    address: {
      en: '2-5-9 Umeda, Kita-ku, Osaka',
      ja: '大阪府大阪市北区梅田2-5-9',
    },
    position: {lat: 34.6989, lng: 135.4929},
    specialties: ['beauty'],
    hasPrivateRoom: true,
    autoConfirm: true,
    hours: {open: '11:00', close: '21:00'},
    closedDay: 'mon',
    photos: ['clinic-02', 'clinic-04'],
    staff: ['staff-04', 'staff-03'],
  },
  {
    key: 'kusunoki',
    name: {en: 'Kusunoki Acupuncture', ja: 'くすのき鍼灸院'},
    area: {en: 'Tenjin, Fukuoka', ja: '福岡県福岡市中央区'},
    address: {
      en: '3-6-4 Tenjin, Chuo-ku, Fukuoka',
      ja: '福岡県福岡市中央区天神3-6-4',
    },
    position: {lat: 33.5924, lng: 130.3957},
    specialties: ['treatment', 'sports'],
    hasPrivateRoom: true,
    autoConfirm: true,
    hours: {open: '09:00', close: '20:00'},
    closedDay: 'sun',
    photos: ['clinic-08', 'clinic-01'],
    staff: ['staff-01', 'staff-06'],
  },
  {
    key: 'gajumaru',
    name: {en: 'Gajumaru Clinic', ja: 'がじゅまる鍼灸院'},
    area: {en: 'Naha, Okinawa', ja: '沖縄県那覇市'},
    address: {en: '1-8-3 Makishi, Naha, Okinawa', ja: '沖縄県那覇市牧志1-8-3'},
    position: {lat: 26.2172, lng: 127.6856},
    specialties: ['treatment'],
    hasPrivateRoom: false,
    autoConfirm: true,
    hours: {open: '10:00', close: '19:00'},
    closedDay: 'tue',
    photos: ['clinic-06', 'clinic-05'],
    staff: ['staff-05'],
  },
];
