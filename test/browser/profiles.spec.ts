import { newId } from '../../dev/actors';
import { drawAvatar, drawPhoto } from '../../dev/seed/pictures';
import { expect, test } from '../support/browserTest';

const CATERER = {
  name: 'Fig & Thyme',
  bio: 'Seasonal sharing menus and celebration cakes, cooked on site for 20 to 300 guests.',
  service: { tags: ['Vegan', 'Family style', 'Cakes'] },
};

const asFile = base64 => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(base64, 'base64'),
});
const dish = index => drawPhoto('catering', CATERER.name, index);
const dishFile = async index => asFile(await dish(index));
const tiles = phone => phone.role('button', /^Photo \d+$/);
const loadedTiles = phone =>
  tiles(phone)
    .locator('img')
    .evaluateAll(images => images.filter(image => image.naturalWidth === 400).length);
const picture = (phone, url) => phone.page.locator(`img[src$="${url}"]`).last();

async function pick(phone, button, files) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (await chooser).setFiles(files);
}

async function showsOnly(phone, photo) {
  await expect(picture(phone, photo.thumbnailUrl)).toHaveJSProperty('naturalWidth', 400);
  await expect(tiles(phone)).toHaveCount(1);
}

test('acceptance check 11: the gallery shows only the unfiled photo, and the album the other', async ({
  market,
  phoneOf,
}) => {
  const vendor = await market.join('vendor', CATERER);
  const phone = await phoneOf(vendor);
  await phone.tab('Profile');
  await phone.inspect('my-profile');
  await phone.tap('Photos and reviews');
  await phone.sees('Add photos of your work.');
  await pick(phone, 'Add photos', [await dishFile(0)]);
  await expect(tiles(phone)).toHaveCount(1);

  await phone.tap('New album');
  await phone.fill({ 'Album name': 'Wedings' });
  await phone.tap('Save');
  await phone.sees('This album is empty.');
  await pick(phone, 'Add photos', [await dishFile(1)]);
  await expect(tiles(phone)).toHaveCount(1);
  await phone.tap('Rename album');
  await phone.fill({ 'Album name': 'Weddings' });
  await phone.tap('Save');

  const photos = await market.list('photos', { ownerId: vendor.id });
  await phone.choose('Gallery');
  await showsOnly(
    phone,
    photos.find(({ albumId }) => !albumId),
  );
  await phone.choose('Weddings');
  await showsOnly(
    phone,
    photos.find(({ albumId }) => albumId),
  );
  await phone.inspect('profile-own-album');

  await phone.choose('Gallery');
  await phone.tap('Photo 1');
  await phone.tap('Move photo');
  await phone.choose('Weddings');
  await phone.inspect('photo-move');
  await phone.tap('Move photo');
  await phone.sees('Moved to Weddings');
  await phone.sees('There are no more photos here.');
  await phone.tap('Close');

  await phone.choose('Weddings');
  await expect(tiles(phone)).toHaveCount(2);
  await phone.tap('Delete album');
  await phone.inspect('album-delete');
  await phone.tap('Delete album');
  await expect(phone.role('radio', 'Weddings')).toHaveCount(0);
  await phone.tap('Photo 2');
  await phone.sees('2 of 2');
  await phone.tap('Delete photo');
  await phone.sees('Delete this photo?');
  await phone.tap('Delete photo');
  await phone.sees('1 of 1');
  await phone.tap('Close');
  await showsOnly(
    phone,
    photos.find(({ albumId }) => albumId),
  );
});

test("an organizer sees a provider's record and photos, and the provider sees the organizer's", async ({
  market,
  phoneOf,
}) => {
  const provider = await market.join('vendor', CATERER);
  const { organizer, engagementId } = await market.booking('completed', { provider });
  await organizer.call('setAvatar', { base64: await drawAvatar(organizer.name) });
  await provider.call('setAvatar', { base64: await dish(0) });
  await organizer.call('writeReview', {
    engagementId,
    stars: 5,
    text: 'Our guests still talk about the fig tart.',
  });
  await provider.call('writeReview', {
    engagementId,
    stars: 4,
    text: 'A clear brief and a warm welcome.',
  });
  await provider.call('createAlbum', { albumId: newId(), title: 'Weddings' });
  const photoIds = Array.from({ length: 14 }, newId);
  for (const [index, photoId] of [...photoIds.entries()].reverse())
    await provider.call('uploadPhoto', { photoId, albumId: null, base64: await dish(index) });
  await market.settle();
  const [second, third] = [
    await market.get('photos', photoIds[1]),
    await market.get('photos', photoIds[2]),
  ];

  const phone = await phoneOf(organizer);
  const fetched = [];
  phone.page.on('response', response => fetched.push(response));
  const responseFor = url => fetched.find(response => response.url().endsWith(url));
  await phone.open(`people/${provider.id}`);
  for (const fact of [
    'Catering, from $500',
    'Works within 25 km of Maple Falls',
    'Family style',
    '5.0',
    '1 review',
    /^Completed booking$/,
  ])
    await phone.sees(fact);
  await expect.poll(() => loadedTiles(phone)).toBe(12);
  expect(responseFor(second.thumbnailUrl).headers()['cache-control']).toContain('immutable');
  expect(responseFor(second.url)).toBeUndefined();
  await phone.lacks('Add photos');
  await phone.inspect('profile-provider');

  await phone.tap('Show more photos');
  await expect.poll(() => loadedTiles(phone)).toBe(14);
  await phone.text('Our guests still talk about the fig tart.').scrollIntoViewIfNeeded();
  await phone.inspect('profile-gallery');

  await phone.tap('Photo 2');
  await expect(picture(phone, second.url)).toBeInViewport({ ratio: 0.9 });
  await picture(phone, second.url).hover({ force: true });
  await phone.page.mouse.wheel(390, 0);
  await phone.sees('3 of 14');
  await expect(picture(phone, third.url)).toBeInViewport({ ratio: 0.9 });
  await phone.inspect('photo-viewer');
  await phone.tap('Previous photo');
  await expect(picture(phone, second.url)).toBeInViewport({ ratio: 0.9 });
  await phone.tap('Report this photo');
  await phone.choose('Spam');
  await phone.tap('Send report');
  await phone.sees('Report sent');
  expect(await market.list('reports', { 'target.id': second.id })).toHaveLength(1);

  const theirs = await phoneOf(provider);
  await theirs.open(`people/${organizer.id}`);
  for (const fact of ['4.0', /^Event completed$/, 'A clear brief and a warm welcome.'])
    await theirs.sees(fact);
  await theirs.inspect('profile-organizer');
  await phone.page.close();
  await organizer.call('deleteAccount', {});
  await theirs.sees("This profile isn't available");
});

test('denied access and refused files are explained, and a dropped upload is retried', async ({
  market,
  phoneOf,
}) => {
  const vendor = await market.join('vendor', CATERER);
  const phone = await phoneOf(vendor);
  await phone.tab('Profile');
  await phone.tap('Edit profile');
  await pick(phone, 'Add photo', [asFile(await drawAvatar(vendor.name))]);
  await phone.sees('Remove photo');
  const { avatarUrl } = await market.get('profiles', vendor.id);
  await expect(picture(phone, avatarUrl)).toHaveJSProperty('naturalWidth', 400);
  const address = await picture(phone, avatarUrl).getAttribute('src');
  await phone.tap('Remove photo');
  await expect(phone.button('Add photo')).toBeEnabled();
  expect((await phone.page.request.get(address)).status()).toBe(404);
  await phone.back();

  await phone.tap('Photos and reviews');
  await pick(phone, 'Add photos', [asFile(btoa('%PDF-1.7 menu')), await dishFile(0)]);
  await phone.sees("That file isn't a picture");
  await expect(tiles(phone)).toHaveCount(1);
  await phone.lacks('Try again');
  await phone.tap('Dismiss');
  await pick(phone, 'Add photos', Array(21).fill(asFile('')));
  await phone.sees('Choose up to 20 photos at a time.');

  await phone.page.route('**/photos', route => route.abort());
  await pick(phone, 'Add photos', [await dishFile(1), await dishFile(2)]);
  await phone.sees("2 photos weren't added");
  await phone.inspect('upload-failed');
  let release;
  const released = new Promise(resolve => (release = resolve));
  await phone.page.route('**/photos', route => released.then(() => route.continue()));
  await phone.tap('Try again');
  await phone.sees('Uploading 1 of 2');
  await phone.inspect('upload-progress');
  release();
  await phone.sees('2 photos added');
  await expect(tiles(phone)).toHaveCount(3);

  await phone.deny('photos');
  await phone.tap('Add photos');
  await phone.sees("Bunting can't see your photos.");
  await phone.inspect('upload-denied');
  await phone.tap('Open system settings');
  await phone.sees('permissions are in the dev panel');
});
