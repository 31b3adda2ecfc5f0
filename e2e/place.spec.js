import { addBookmark, ayah, button, expect, expectOnTop, killAndReopen, scrollTo, storeSettings, test } from './app.js';

const continueReading = (page) => page.getByTestId('continue-reading');

test('a visit to a bookmark leaves the place alone, until "continue from here"', async ({ page }) => {
  await addBookmark(page, '2:255');
  await page.goto('/quran/18');
  await scrollTo(page, '18:10');
  await button(page, 'رجوع').click();

  await button(page, 'سورة البقرة، الآية ٢٥٥').click();
  await expectOnTop(page, '2:255');
  await scrollTo(page, '2:257');
  await expect(page).toHaveURL('/quran/2/257?visit=1');
  await page.reload();
  await expectOnTop(page, '2:257');
  await button(page, 'رجوع').click();
  await expect(continueReading(page)).toContainText('سورة الكهف، الآية ١٠');

  await button(page, 'سورة البقرة، الآية ٢٥٥').click();
  await button(page, 'تابع من هنا').click();
  await button(page, 'رجوع').click();
  await expect(continueReading(page)).toContainText('سورة البقرة، الآية ٢٥٥');
});

test('killed a second after stopping at 2:200, it resumes there', async ({ page }) => {
  await page.goto('/quran/2/190');
  await scrollTo(page, '2:200');
  await page.waitForTimeout(1000);
  const reopened = await killAndReopen(page);
  await continueReading(reopened).click();
  await expectOnTop(reopened, '2:200');
});

test('2:100 stays on top from size 18 to 40, and when the phone turns', async ({ page }) => {
  await storeSettings(page, { fontSize: 18 });
  await page.goto('/quran/2/95');
  await scrollTo(page, '2:100');
  await button(page, 'حجم الخط').click();
  await expect(button(page, 'صغّر الخط')).toBeDisabled();
  for (let size = 18; size < 40; size += 2) await button(page, 'كبّر الخط').click();
  await expect(button(page, 'كبّر الخط')).toBeDisabled();
  await button(page, 'إغلاق').click();
  await expect(ayah(page, '2:100')).toHaveCSS('font-size', '40px');
  await expectOnTop(page, '2:100');

  await page.setViewportSize({ width: 844, height: 390 });
  await expectOnTop(page, '2:100');
  await expect(page).toHaveURL('/quran/2/100');
});

test('at size 40 a bookmark at 2:282 opens on its first line', async ({ page }) => {
  await storeSettings(page, { fontSize: 40 });
  await addBookmark(page, '2:282');
  await page.goto('/bookmarks');
  await button(page, /^سورة البقرة، الآية ٢٨٢/).click();
  await expectOnTop(page, '2:282');
});

for (const fontSize of [18, 30, 40]) {
  test(`at size ${fontSize} a link lands on its ayah, and opening does not move the place`, async ({ page }) => {
    await storeSettings(page, { fontSize });
    for (const id of ['1:7', '2:2', '2:283', '2:286', '26:200', '55:78', '108:3', '114:6']) {
      await page.goto(`/quran/${id.replace(':', '/')}`);
      await expectOnTop(page, id);
      const place = await page.evaluate(() => JSON.parse(localStorage.readingPlace));
      expect(`${place.surah}:${place.ayah}`).toBe(id);
    }
  });
}

test('scrolling back moves the place back, and a reload keeps it', async ({ page }) => {
  await page.goto('/quran/3/50');
  await expectOnTop(page, '3:50');
  await scrollTo(page, '3:49');
  await expect(page).toHaveURL('/quran/3/49');
  await page.reload();
  await expectOnTop(page, '3:49');
});

test('wherever a scroll or a long jump stops, the text stays put and the place is the ayah on top', async ({
  page,
}) => {
  await page.goto('/quran/2');
  await expect(ayah(page, '2:1')).toBeVisible();
  await page.mouse.move(195, 400);
  // The first ayah that begins on the top line, or else the one that runs through it, or the next below a mark.
  const firstShown = () =>
    page.getByTestId(/^ayah-/).evaluateAll((elements) => {
      // The title bar, and half of a line.
      const edge = 66 + 26;
      const [first, second] = elements
        .map((element) => ({ id: element.dataset.testid, box: element.parentElement.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > edge)
        .sort((a, b) => a.box.top - b.box.top);
      return second?.box.top <= edge && second.box.top > first.box.top ? second : first;
    });

  for (const distance of [530, 12_345, -7000, 333, 20_000, -9999]) {
    await page.mouse.wheel(0, distance);
    await page.waitForTimeout(1200);
    const { id } = await firstShown();
    await expect(page).toHaveURL(id.replace('ayah', '/quran').replaceAll('-', '/'));
  }
});

test('saving the place does not move the text', async ({ page }) => {
  await page.goto('/quran/2/281');
  await expectOnTop(page, '2:281');
  const top = async () => (await ayah(page, '2:282').boundingBox()).y;
  const before = await top();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 500);
  await expect(page).toHaveURL('/quran/2/282');
  await page.waitForTimeout(500);
  expect(await top()).toBeCloseTo(before - 500, -1);
});

test("the browser's back button leaves the Reader in one step, however far it was scrolled", async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  await page.goto('/quran');
  await page.getByTestId('surah-2').click();
  await scrollTo(page, '2:8');
  await expect(page).toHaveURL('/quran/2/8');
  await page.goBack();
  await expect(page.getByTestId('surah-2')).toBeVisible();
  await page.goForward();
  await expectOnTop(page, '2:8');
});

test('the focus coming back to an ayah does not move the text', async ({ page }) => {
  await page.goto('/quran/2/20');
  await expectOnTop(page, '2:20');
  await ayah(page, '2:21').click();
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(button(page, /^الآية ٢١/)).toBeFocused();
  await expectOnTop(page, '2:20');
});

test('a place inside a paragraph opens on top, and stays the place however often it is reopened', async ({ page }) => {
  await page.goto('/quran/26/10');
  await expectOnTop(page, '26:10');
  await scrollTo(page, '26:11');
  await expect(page).toHaveURL('/quran/26/11');
  for (let times = 0; times < 2; times += 1) {
    await page.goto('/');
    await expect(continueReading(page)).toContainText('سورة الشعراء، الآية ١١');
    await continueReading(page).click();
    await expectOnTop(page, '26:11');
  }
});
