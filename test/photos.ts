import sharp from 'sharp';

export const plainPicture = (width = 40, height = 20, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

/** As a phone saves one: on its side, with a note of which way is up and of where it was taken. */
export const locatedPhoto = () =>
  plainPicture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3/1', GPSMapDatum: 'WGS-84' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
