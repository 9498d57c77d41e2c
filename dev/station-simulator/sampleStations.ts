/** Fixed identities, so that stored links stay valid. Public keys are listed because deriving them is slow. */
export const SAMPLE_STATIONS = {
  boilerHouse: {
    name: 'Boiler house',
    rssi: -54,
    isInRange: true,
    privateKey: '1b4133e635d9fd6af14c3139bb83c2fb668474423a1df75f05f3ed4bbf9195bb',
    publicKey: '036f8d7652f87cd0bd54b663fc5b6968ca8fcb765c21f42cd9f863774d6c8ca7d6',
  },
  fillingLine: {
    name: 'Filling line 1',
    rssi: -72,
    isInRange: true,
    privateKey: '7aaa5b4b61170c43bb08ed4b71ae170bf373e66e81c9b2957b2f582c208a3734',
    publicKey: '03372e9e1c8b9d040765bf2f6f6a72a780eccf22acf953547b4134061b5992a8fb',
  },
  packaging: {
    name: 'Packaging',
    rssi: -61,
    isInRange: true,
    privateKey: '0d62bb01df4edd9592050745c6ec8d6f399ef4dc24f6336cd4d8978b89593ff2',
    publicKey: '039d2d73cfd4488bebdfd955403154477b7342b95832fa80832a04bea6b2ab87b6',
  },
  controlRoom: {
    name: 'Control room',
    rssi: -86,
    isInRange: false,
    privateKey: '8ec96b16bae350b82964397aae1f99f40419f44b25604cf77797224ee88ba966',
    publicKey: '02a1b4828245bea6e76ba281ac9b4776a5e55bc81039774599c95b9d95803e11dc',
  },
  pumpHall: {
    name: 'Pump hall',
    rssi: -75,
    isInRange: false,
    privateKey: '4453ac3783cfffe432ca1e84ac5478b574be80fbedec31112999fb1bc0cb08f5',
    publicKey: '02aa5d7a97ce08a6c5342984df082919c89886eda0f3d841cd7a6b4d8945895e31',
  },
};

export type SampleStationKey = keyof typeof SAMPLE_STATIONS;
