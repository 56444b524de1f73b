import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { Actor, newId } from '../../dev/actors';
import { PHOTO_LIMITS } from '../../domain/actions/photos';
import { RATES } from '../../domain/rates';
import { erasePhoto, erasePicturesOf } from '../../functions/src/photos/erase';
import { pictureAt } from '../../functions/src/photos/pictures';
import { market, outcomeOf } from '../support/serverTest';

const canvas = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });
const fileOf = async image => (await image.toBuffer()).toString('base64');
const smallFile = colour => fileOf(canvas(60, 40, colour).jpeg());
const bytesAt = async url => (await pictureAt(market.db, url).get()).data()?.jpeg;
const sizeAt = async url => sharp(await bytesAt(url)).metadata();

async function colourAt(url, left, top) {
  const pixel = sharp(await bytesAt(url)).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())].map(level => Math.round(level / 255));
}

async function upload(actor, { photoId = newId(), albumId = null, base64 } = {}) {
  await actor.call('uploadPhoto', { photoId, albumId, base64: base64 ?? (await smallFile()) });
  return market.get('photos', photoId);
}

async function makeAlbum(actor, title = 'Weddings') {
  const albumId = newId();
  await actor.call('createAlbum', { albumId, title });
  return albumId;
}

let vendor;
beforeEach(async () => {
  vendor = await market.join('vendor');
});

describe('uploading', () => {
  test('a portrait with EXIF orientation 8 and GPS is stored upright, with no metadata', async () => {
    const redRight = {
      input: await canvas(1600, 2400, 'red').png().toBuffer(),
      left: 1600,
      top: 0,
    };
    const onItsSide = canvas(3200, 2400, 'blue')
      .composite([redRight])
      .withMetadata({ orientation: 8 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg();
    const base64 = await fileOf(onItsSide);
    expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
      orientation: 8,
      exif: expect.anything(),
    });

    const { url, thumbnailUrl } = await upload(vendor, { base64 });
    const [full, thumbnail] = [await sizeAt(url), await sizeAt(thumbnailUrl)];
    expect(full).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(thumbnail).toMatchObject({ width: 400, height: 400 });
    expect([full.exif, full.xmp, thumbnail.exif, thumbnail.xmp].filter(Boolean)).toEqual([]);
    expect(await colourAt(url, 10, 10)).toEqual([1, 0, 0]);
    expect(await colourAt(thumbnailUrl, 390, 390)).toEqual([0, 0, 1]);
  });

  test('pure noise fits in a document at full size', async () => {
    const speckles = randomBytes(1600 * 1600 * 3).map(level => (level < 128 ? 0 : 255));
    for (const channels of [1, 3]) {
      const raw = { width: 1600, height: 1600, channels };
      const noise = sharp(speckles.subarray(0, 1600 * 1600 * channels), { raw });
      const { url } = await upload(vendor, {
        base64: await fileOf(noise.png({ compressionLevel: 1 })),
      });
      expect((await bytesAt(url)).length).toBeLessThan(2 ** 20);
      expect(await sizeAt(url)).toMatchObject({ width: 1600, height: 1600 });
    }
  });

  test.each(['png', 'webp', 'gif'])('a small, clear %s keeps its size, on white', async format => {
    const base64 = await fileOf(canvas(60, 40, '#00000000').toFormat(format));
    const { url } = await upload(vendor, { base64 });
    expect(await sizeAt(url)).toMatchObject({ format: 'jpeg', width: 60, height: 40 });
    expect(await colourAt(url, 5, 5)).toEqual([1, 1, 1]);
  });

  test('a repeat, even at the same moment, stores one photo', async () => {
    const photoId = newId();
    const [first] = await Promise.all([upload(vendor, { photoId }), upload(vendor, { photoId })]);
    expect(await upload(vendor, { photoId })).toEqual(first);
    expect(await market.list('pictures')).toHaveLength(2);
    expect(await market.get('users', vendor.id)).toMatchObject({ photoCount: 1 });
  });

  test('what is not a picture, or is too large, is refused and leaves nothing', async () => {
    const encoded = text => Buffer.from(text, 'latin1').toString('base64');
    const whole = await fileOf(
      sharp(randomBytes(90_000), { raw: { width: 300, height: 300, channels: 1 } }).jpeg(),
    );
    const files = [
      ['', 'not_a_picture'],
      [encoded('%PDF-1.7 menu'), 'not_a_picture'],
      [encoded('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_a_picture'],
      [encoded('RIFF\0\0\0\0WAVEfmt '), 'not_a_picture'],
      [whole.slice(0, 4000), 'not_a_picture'],
      [whole.padEnd(1.4 * PHOTO_LIMITS.megabytes * 2 ** 20, 'A'), 'picture_too_large'],
      [await fileOf(canvas(8100, 8000).jpeg({ optimiseCoding: false })), 'too_many_pixels'],
    ];
    for (const [base64, refusal] of files) {
      expect(await outcomeOf(upload(vendor, { base64 }))).toBe(refusal);
      expect(await outcomeOf(vendor.call('setAvatar', { base64 }))).toBe(refusal);
    }
    expect([...(await market.list('pictures')), ...(await market.list('photos'))]).toEqual([]);
  });

  test('a full profile takes no more until a photo is deleted', async () => {
    await market.db.doc('users', vendor.id).update({ photoCount: PHOTO_LIMITS.photos - 1 });
    const last = await upload(vendor);
    expect(await outcomeOf(upload(vendor))).toBe('too_many_photos');
    expect(await outcomeOf(upload(vendor, { photoId: last.id }))).toBe('allowed');
    await vendor.call('deletePhoto', { photoId: last.id });
    expect(await outcomeOf(upload(vendor))).toBe('allowed');
  });

  test('each upload counts once towards the rate', async () => {
    await upload(vendor);
    await vendor.call('setAvatar', { base64: await smallFile() });
    const usage = market.db.doc('usage', `${vendor.id}_upload`);
    expect((await usage.get()).get('count')).toBe(2);
    await usage.update({ count: RATES.upload.limit });
    expect(await outcomeOf(upload(vendor))).toBe('rate_limited');
    await market.travelTo(market.now() + RATES.upload.window);
    expect(await outcomeOf(upload(vendor))).toBe('allowed');
  });
});

describe('albums', () => {
  test('a photo moves between the gallery and an album, which can be renamed', async () => {
    const albumId = await makeAlbum(vendor);
    const { id: photoId } = await upload(vendor);
    for (const to of [albumId, null]) {
      await vendor.call('movePhoto', { photoId, albumId: to });
      expect(await market.get('photos', photoId)).toMatchObject({ albumId: to });
    }
    await vendor.call('renameAlbum', { albumId, title: '  Galas ' });
    expect(await market.get('albums', albumId)).toMatchObject({ title: 'Galas' });
  });

  test.each([
    ['keep', 3],
    ['delete', 1],
  ])('deleting an album with "%s" leaves %i photos, all in the gallery', async (photos, left) => {
    const albumId = await makeAlbum(vendor);
    for (const into of [albumId, albumId, null]) await upload(vendor, { albumId: into });
    await vendor.call('deleteAlbum', { albumId, photos });
    await vendor.call('deleteAlbum', { albumId, photos });
    await market.settle();

    expect((await market.list('photos')).map(photo => photo.albumId)).toEqual(
      Array(left).fill(null),
    );
    expect(await market.list('pictures')).toHaveLength(2 * left);
    expect(await market.get('users', vendor.id)).toMatchObject({ photoCount: left, albumCount: 0 });
    expect(await outcomeOf(upload(vendor, { albumId }))).toBe('album_gone');
  });

  test('titles and the number of albums are limited', async () => {
    expect(await outcomeOf(makeAlbum(vendor, '   '))).toBe('required');
    expect(await outcomeOf(makeAlbum(vendor, 'a'.repeat(41)))).toBe('too_long');
    for (let made = 0; made < PHOTO_LIMITS.albums; made++) await makeAlbum(vendor, '🎉'.repeat(40));
    expect(await outcomeOf(makeAlbum(vendor))).toBe('too_many_albums');
  });

  test("nobody touches another's photo or album", async () => {
    const rival = await market.join('vendor');
    const albumId = await makeAlbum(vendor);
    const photo = await upload(vendor, { albumId });
    const [photoId, own] = [photo.id, await upload(rival)];
    const attempts = [
      () => upload(rival, { photoId }),
      () => upload(rival, { albumId }),
      () => rival.call('movePhoto', { photoId, albumId: null }),
      () => rival.call('movePhoto', { photoId: own.id, albumId }),
      () => rival.call('deletePhoto', { photoId }),
      () => rival.call('createAlbum', { albumId, title: 'Mine' }),
      () => rival.call('renameAlbum', { albumId, title: 'Mine' }),
      () => rival.call('deleteAlbum', { albumId, photos: 'delete' }),
    ];
    for (const attempt of attempts) expect(await outcomeOf(attempt())).toBe('not_found');
    expect(await market.get('photos', photoId)).toEqual(photo);
  });
});

describe('avatars', () => {
  test('one can be set before the profile is, and stays private until then', async () => {
    const account = { displayName: 'Sam', role: 'seeker', language: 'en' };
    const newcomer = await Actor.signUp(market.backend, `${newId()}@example.com`, account);
    await newcomer.call('setAvatar', { base64: await fileOf(canvas(900, 600).jpeg()) });
    await market.settle();
    const { avatarUrl } = await market.get('users', newcomer.id);
    expect(await sizeAt(avatarUrl)).toMatchObject({ width: 400, height: 400 });
    expect(await market.get('profiles', newcomer.id)).toBeUndefined();
  });

  test('a new one reaches the profile and bids, and the old one is erased', async () => {
    const event = await market.publish(await market.join('owner'));
    const bid = await market.bid(vendor, event.needId);
    for (const colour of ['red', 'blue', 'blue'])
      await vendor.call('setAvatar', { base64: await smallFile(colour) });
    await market.settle();
    const { avatarUrl } = await market.get('profiles', vendor.id);
    expect(await colourAt(avatarUrl, 5, 5)).toEqual([0, 0, 1]);
    expect(await market.get('bids', bid.id)).toMatchObject({ provider: { avatarUrl } });
    expect(await market.list('pictures')).toHaveLength(1);

    await vendor.call('removeAvatar', {});
    await market.settle();
    expect(await market.get('bids', bid.id)).toMatchObject({ provider: { avatarUrl: null } });
    expect(await market.list('pictures')).toEqual([]);
  });
});

test("erasing a photo, then an account's pictures, can be repeated and spares everyone else's", async () => {
  const spared = await upload(await market.join('vendor'));
  const reported = await upload(vendor);
  await upload(vendor, { albumId: await makeAlbum(vendor) });
  await vendor.call('setAvatar', { base64: await smallFile() });

  await erasePhoto(market.backend, reported.id);
  await erasePhoto(market.backend, reported.id);
  await market.settle();
  expect(await bytesAt(reported.url)).toBeUndefined();
  expect(await market.get('users', vendor.id)).toMatchObject({ photoCount: 1 });

  await erasePicturesOf(market.backend, vendor.id);
  await erasePicturesOf(market.backend, vendor.id);
  expect(await market.list('photos')).toEqual([spared]);
  expect(await market.list('albums')).toEqual([]);
  expect((await market.list('pictures')).map(({ ownerId }) => ownerId)).toEqual([
    spared.ownerId,
    spared.ownerId,
  ]);
});
