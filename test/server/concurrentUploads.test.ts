import { range } from 'es-toolkit';
import { newId } from '../../dev/actors';
import { PHOTO_LIMITS } from '../../domain/actions/photos';
import { RATES } from '../../domain/rates';
import { develop } from '../../functions/src/photos/develop';
import { ONE_PIXEL_GIF } from '../model/commands/photos';
import { market, outcomeOf } from '../support/serverTest';

jest.mock('../../functions/src/photos/develop', () => {
  const actual = jest.requireActual('../../functions/src/photos/develop');
  return { ...actual, develop: jest.fn(actual.develop) };
});

const albumId = 'weddings';
let vendor;

beforeEach(async () => {
  develop.mockClear();
  vendor = await market.join('vendor');
  await vendor.call('createAlbum', { albumId, title: 'Weddings' });
});

const uploadPhoto = (photoId = newId()) =>
  outcomeOf(vendor.call('uploadPhoto', { photoId, albumId, base64: ONE_PIXEL_GIF }));
const updateAccount = fields => market.db.doc('users', vendor.id).update(fields);
const setRemainingUploads = count =>
  market.db
    .doc('usage', `${vendor.id}_upload`)
    .set({ count: RATES.upload.limit - count, windowEndsAt: market.now() + RATES.upload.window });

function runDuringNextDecode(runConcurrentWork) {
  develop.mockImplementationOnce(async (...args) => {
    await runConcurrentWork();
    return develop(...args);
  });
}

describe('while a photo is being decoded', () => {
  test.each([
    ['account_closed', () => updateAccount({ deleted: true })],
    ['account_suspended', () => updateAccount({ suspended: true })],
    ['too_many_photos', () => updateAccount({ photoCount: PHOTO_LIMITS.photos })],
    ['album_gone', () => vendor.call('deleteAlbum', { albumId, photos: 'keep' })],
  ])('a change that causes %s leaves nothing stored', async (expectedOutcome, applyChange) => {
    runDuringNextDecode(applyChange);
    expect(await uploadPhoto()).toBe(expectedOutcome);
    expect([...(await market.list('photos')), ...(await market.list('pictures'))]).toEqual([]);
  });

  test('its album can be renamed', async () => {
    runDuringNextDecode(() => vendor.call('renameAlbum', { albumId, title: 'Galas' }));
    await uploadPhoto();
    expect(await market.list('photos')).toMatchObject([{ albumId }]);
    expect(await market.get('albums', albumId)).toMatchObject({ title: 'Galas' });
  });

  test('another photo can be uploaded, and both are counted', async () => {
    runDuringNextDecode(() => uploadPhoto());
    await uploadPhoto();
    expect(await market.get('users', vendor.id)).toMatchObject({ photoCount: 2 });
  });

  test('a repeat can finish first, and its pictures are the only ones stored', async () => {
    runDuringNextDecode(() => uploadPhoto('photo'));
    expect(await uploadPhoto('photo')).toBe('allowed');
    expect(await market.list('pictures')).toHaveLength(2);
  });
});

test('an avatar is refused if the account closes while it is being decoded', async () => {
  runDuringNextDecode(() => updateAccount({ deleted: true }));
  const outcome = await outcomeOf(vendor.call('setAvatar', { base64: ONE_PIXEL_GIF }));
  expect(outcome).toBe('account_closed');
});

test('an upload past the rate is not decoded', async () => {
  await setRemainingUploads(0);
  expect(await uploadPhoto()).toBe('rate_limited');
  expect(develop).not.toHaveBeenCalled();
});

test('simultaneous uploads do not exceed the rate', async () => {
  await setRemainingUploads(1);
  const outcomes = await Promise.all(range(3).map(() => uploadPhoto()));
  expect(outcomes.sort()).toEqual(['allowed', 'rate_limited', 'rate_limited']);
});
