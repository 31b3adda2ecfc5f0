import Database from 'better-sqlite3';
import { toArabicDigits } from '../src/utils/core/rules/arabic.js';
import { button, expect, killAndReopen, shownText, storeSettings, test } from './app.js';

const find = (name, sql) => new Database(`content/${name}.db`, { readonly: true }).prepare(sql).get();
const findItem = (name, where) => find(name, `SELECT * FROM item WHERE ${where} LIMIT 1`);
const linkTo = ({ section, id }) => `/library/${section}/${encodeURIComponent(id)}`;
const byId = (page, id) => page.getByTestId(id).filter({ visible: true });
const textPage = (page) => byId(page, 'library-page');
const paragraphs = ({ body }) => body.split('\n');

/** Which paragraph is at the top of the page. */
const topBlock = (page) =>
  textPage(page).evaluate((list) =>
    [...list.firstChild.children].findIndex(
      (block) => block.getBoundingClientRect().bottom > list.getBoundingClientRect().top,
    ),
  );

test('40 of 100 quick taps survive a kill, and the next day starts at 0', async ({ page }) => {
  const { id } = findItem('catalog', "category_id = 'dhikr:morning' AND repeat = 100");
  const session = '/library/dhikr?category=dhikr:morning';
  const counter = (tab) => tab.getByTestId(`count-${id}`);
  await page.context().clock.setFixedTime(new Date(2027, 0, 5, 7));
  await page.goto(session);
  await counter(page).click({ clickCount: 40 });
  await expect(counter(page)).toContainText('٤٠ من ١٠٠');

  const reopened = await killAndReopen(page);
  await reopened.goto(session);
  await expect(counter(reopened)).toContainText('٤٠ من ١٠٠');
  await reopened.context().clock.setFixedTime(new Date(2027, 0, 6, 7));
  await reopened.reload();
  await expect(counter(reopened)).toHaveAccessibleName(/^عُدّ، صفر من ١٠٠/);
});

test('a session is counted by keyboard, vibrates, and reopens at its first unfinished item', async ({ page }) => {
  await page.addInitScript(() => (navigator.vibrate = () => (window.vibrations = (window.vibrations ?? 0) + 1)));
  const first = findItem('catalog', "category_id = 'dhikr:evening' ORDER BY doc");
  await page.goto('/library/dhikr');
  await byId(page, 'dhikr:evening').click();
  for (let said = 0; said < first.repeat; said += 1) await byId(page, `count-${first.id}`).press('Enter');
  await expect(page.getByRole('status')).toContainText('أتممت ١ من');
  expect(await page.evaluate('window.vibrations')).toBe(1);
  await page.reload();
  await expect(byId(page, findItem('catalog', `doc = ${first.doc + 1}`).id)).toBeInViewport();
  await expect(byId(page, first.id)).toHaveCount(0);
  await button(page, 'اعرض الباب من أوله').press('Enter');
  await expect(byId(page, first.id)).toBeInViewport();
  await expect(textPage(page)).toBeFocused();
});

for (const section of ['fortress', 'bukhari', 'fiqh', 'fatwa', 'dream']) {
  test(`the first rows of ${section} lead to its text, which a reload keeps`, async ({ page }) => {
    await page.goto(`/library/${section}`);
    const database = section === 'fortress' ? 'catalog' : 'library';
    const item = findItem(database, `section = '${section}' ORDER BY doc`);
    const trail = [item.id];
    for (let id = item.category_id; id; id = find(database, `SELECT * FROM category WHERE id = '${id}'`).parent_id) {
      trail.unshift(id);
    }
    for (const id of trail) {
      await expect(byId(page, id).or(textPage(page)).first()).toBeVisible();
      if (!(await textPage(page).isVisible())) await byId(page, id).click();
    }
    await expect(textPage(page)).toContainText(paragraphs(item).at(-1));
    await page.reload();
    await expect(textPage(page)).toContainText(paragraphs(item)[0]);
  });
}

test('hadith 4434 opens the record that covers it, and a number past the end is refused', async ({ page }) => {
  const item = findItem('library', 'id IN (SELECT item_id FROM hadith_number WHERE number = 4434)');
  await page.goto('/library/bukhari');
  await button(page, 'انتقل إلى…').click();
  const field = page.getByLabel('رقم الحديث');
  await field.fill('7564');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('اكتب عددًا من ١ إلى ٧٥٦٣.');
  await field.fill('٤٤٣٤');
  await field.press('Enter');
  await expect(byId(page, item.id)).toBeVisible();
  await expect(shownText(page, /^الحديث ٤٤٣٣–٤٤٣٤$/)).toBeVisible();
  await button(page, 'التالي').click();
  const next = findItem('library', `doc = ${item.doc + 1}`);
  await expect(byId(page, next.id)).toBeVisible();
  await button(page, 'رجوع').click();
  await expect(byId(page, 'resume-book')).toContainText(toArabicDigits(next.number));
});

test('the filter finds a headword, and offers the full search when nothing matches', async ({ page }) => {
  const item = findItem('library', "section = 'dream' AND title = 'بحر'");
  await page.goto(`/library/dream?category=${encodeURIComponent(item.category_id)}`);
  await page.getByRole('textbox').fill('zzz');
  await expect(shownText(page, 'لا يوجد عنوان بهذه الكلمات')).toBeVisible();
  await page.getByRole('textbox').fill('البَحر');
  await byId(page, item.id).click();
  await expect(textPage(page)).toContainText(paragraphs(item)[0]);
  await button(page, 'رجوع').click();
  await page.getByRole('textbox').fill('الكوثر');
  await button(page, 'ابحث في النصوص كلها').click();
  await expect(page.getByTestId('result-108:1')).toBeVisible();
});

test('a long chapter keeps its paragraph through a new font size and a relaunch', async ({ page }) => {
  const item = findItem('library', "section = 'fiqh' ORDER BY length(body) DESC");
  await page.goto(`${linkTo(item)}?reading=1`);
  await expect(textPage(page)).toContainText(paragraphs(item).at(-1));
  await textPage(page).evaluate((list) => {
    const block = list.firstChild.children[3];
    list.scrollTop = block.offsetTop + block.offsetHeight / 2;
  });
  await button(page, 'حجم الخط').click();
  await page.waitForTimeout(500);
  await button(page, 'كبّر الخط').click({ clickCount: 3, delay: 100 });
  await button(page, 'إغلاق').click();
  await expect.poll(() => topBlock(page)).toBe(3);

  await page.goto('/library/fiqh');
  await byId(page, 'resume-book').click();
  await expect.poll(() => topBlock(page)).toBe(3);
});

test('a fatwa is copied with its source, and is found again among the favourites', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const item = findItem('library', "section = 'fatwa' AND lead IS NOT NULL");
  await page.goto(linkTo(item));
  await button(page, 'نسخ').click();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  for (const part of [item.lead, item.body, item.source, item.link]) expect(copied).toContain(part);
  await button(page, 'أضف إلى المفضلة').click();
  await expect(button(page, 'أزل من المفضلة')).toBeVisible();

  await page.goto('/favourites');
  await byId(page, item.id).click();
  await button(page, /^أزل من المفضلة$/).click();
  await button(page, 'رجوع').click();
  await expect(shownText(page, 'لا شيء في المفضلة بعد')).toBeVisible();
});

for (const [section, typed, title] of [
  ['dream', 'ثعبان', /باب الثاءثعبان$/],
  ['fiqh', 'التيمم', /كتاب الطهارةباب التيمم$/],
  ['fatwa', 'التيمم', /^الطهارةالتيمم/],
  ['bukhari', '4434', /^كتاب المغازى.*٤٤٢٨–٤٤٦٢$/],
]) {
  test(`the filter at the top of ${section} finds ${typed} below it`, async ({ page }) => {
    await page.goto(`/library/${section}`);
    await page.getByRole('textbox').fill(typed);
    await expect(byId(page, new RegExp(`^${section}:`)).filter({ hasText: title })).toHaveCount(1);
  });
}

test('the fatwas name their mufti, and say where a symbol could not be shown', async ({ page }) => {
  await page.goto('/library/fatwa');
  await expect(shownText(page, 'فتاوى الشيخ عبد العزيز بن باز')).toBeVisible();
  await page.goto('/library/fatwa/fatwa:3282');
  await expect(textPage(page)).toContainText('يقول الله [رمز تعذّر عرضه] في كتابه');
});

test('a matching quotation opens its ayah, and a misquotation is only compared with it', async ({ page }) => {
  await storeSettings(page, { view: 'flow' });
  await page.goto('/library/fatwa/fatwa:3282');
  await page
    .getByRole('link', { name: /فاتقوا الله ما استطعتم/ })
    .first()
    .press('Enter');
  await expect(page.getByTestId('ayah-64-16')).toBeInViewport();
  await expect(shownText(page, 'موضع قراءتك لم يتغير')).toBeVisible();

  await page.goto(linkTo(findItem('library', "body LIKE '%بجزع النخلة%'")));
  await expect(textPage(page)).toContainText('«وهزي إليك بجزع النخلة تساقط عليك رطبا» قارن بالآية');
  await page.getByRole('link', { name: 'قارن بالآية' }).click();
  await expect(page.getByRole('dialog')).toContainText('وهزي إليك بجذع النخلة');
  await button(page, 'افتح الآية في المصحف').click();
  await expect(page.getByTestId('ayah-19-25')).toBeInViewport();
});

test('each step of a dhikr after prayer has its own counter, and a reset clears them all', async ({ page }) => {
  await page.goto('/library/dhikr?category=dhikr:after-prayer');
  const counters = page.getByTestId(/^count-dhikr:after-prayer:66/);
  await expect(counters).toHaveText([/صفر من ٣/, /صفر من ١/]);
  await counters.first().click({ clickCount: 3 });
  await expect(counters).toHaveText([/٣ من ٣/, /صفر من ١/]);
  await expect(page.getByText('أمامك ٨ أذكار')).toBeVisible();
  await counters.last().click();
  await expect(page.getByText('أتممت ١ من ٨')).toBeVisible();
  await expect(page.getByText('الحكم: صحيح').first()).toBeVisible();
  await button(page, 'تصفير').click();
  await button(page, 'صفّر العدّادات').click();
  await expect(counters).toHaveText([/صفر من ٣/, /صفر من ١/]);
});
