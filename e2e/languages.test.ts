import { LANGUAGE_DETAILS, LANGUAGES, NAMES } from '@astro/contract';
import { expect, test } from 'vitest';
import { ok } from '../backend/test/client';
import {
  answers,
  askInNewChat,
  button,
  clippedTexts,
  followUps,
  setUpSite,
  signInWithCode,
  textsIn,
  tiles,
  visible,
} from './support';

const site = setUpSite();

/** A question about work, and a word that only that language's answer would hold. */
const ASKED = {
  en: ['Should I accept the job offer?', /\byour\b/i],
  hi: ['क्या मुझे यह नौकरी स्वीकार करनी चाहिए?', /\p{Script=Devanagari}/u],
  ta: ['இந்த வேலையை ஏற்கலாமா?', /\p{Script=Tamil}/u],
  te: ['నేను ఈ ఉద్యోగంలో చేరవచ్చా?', /\p{Script=Telugu}/u],
  kn: ['ನಾನು ಈ ಕೆಲಸ ಒಪ್ಪಿಕೊಳ್ಳಬೇಕೇ?', /\p{Script=Kannada}/u],
  ml: ['ഞാൻ ഈ ജോലി സ്വീകരിക്കണോ?', /\p{Script=Malayalam}/u],
  es: ['¿Debo aceptar la oferta de trabajo?', /\btu\b/i],
  pt: ['Devo aceitar a oferta de emprego?', /\b(seu|sua)\b/i],
  de: ['Soll ich das Jobangebot annehmen?', /\bdein/i],
  fr: ["Dois-je accepter cette offre d'emploi ?", /\bvotre\b/i],
  zh: ['我应该接受这份工作吗？', /的/],
  ja: ['この仕事のオファーを受けるべきですか？', /ます|です/],
  ru: ['Стоит ли мне принять предложение о работе?', /\p{Script=Cyrillic}/u],
} as const;

const ENGLISH = /\b(the|your|with|and|until|today)\b/i;

test.each(LANGUAGES)(
  '%s: signs in, reads Today and a sphere, and asks, at 360 points wide',
  async (language) => {
    const [question, ownWord] = ASKED[language];
    const account = await site.newAccount({ language });
    const page = await site.open({
      locale: LANGUAGE_DETAILS[language].locale,
      viewport: { width: 360, height: 780 },
    });

    async function expectWholeAndTranslated() {
      await page.evaluate('document.fonts.ready');
      expect(await clippedTexts(page)).toEqual([]);
      expect(ENGLISH.test(await page.locator('body').innerText())).toBe(language === 'en');
    }

    await signInWithCode(page, site.backend, account.email, language);
    await expect.poll(() => tiles(page).count(), { timeout: 30_000 }).toBe(8);
    expect(await page.getByTestId('sphere-finance').innerText()).toContain(NAMES[language].spheres.finance);
    await expectWholeAndTranslated();

    await page.getByTestId('sphere-finance').click();
    const { spheres } = await ok(account.get(`/profiles/${account.self.id}/outlook`));
    expect(await visible(page.getByTestId('reason')).innerText()).toBe(spheres[2].reason);
    await expectWholeAndTranslated();
    await page.goBack();

    await askInNewChat(page, question, language);
    expect(await answers(page).innerText()).toMatch(ownWord);
    expect(await followUps(page, language).count()).toBeGreaterThan(0);
    await expectWholeAndTranslated();
    const [thread] = (await ok(account.get('/threads'))).threads;
    expect((await ok(account.get(`/threads/${thread.id}/messages`))).messages[1].topic).toBe('career');
  },
);

test('a change of language applies at once, the outlook follows, and old messages stay as written', async () => {
  const account = await site.newAccount();
  const page = await site.open({ account });
  await askInNewChat(page, ASKED.hi[0]);
  const [chat, answer] = [page.url(), await answers(page).locator('div[dir]').first().innerText()];
  expect(answer).toMatch(ENGLISH);

  await page.goto('/settings');
  await button(page, new RegExp(`^${textsIn().common.language}`)).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.getByRole('switch', { name: textsIn('ru').settings.saveChats }).waitFor();

  await page.goto('/');
  await expect.poll(() => page.getByTestId('headline').innerText(), { timeout: 30_000 }).toMatch(ASKED.ru[1]);
  await page.goto(chat);
  expect(await answers(page).innerText()).toContain(answer);
});
