import type { Language } from '../codes/people.codes.js';
import type { ErrorCode } from '../http/error-codes.js';
import { PAGE_TEXT, type PageText } from './deletion-page.text.js';

export type PageState =
  | { step: 'phone'; errorCode?: ErrorCode }
  | { step: 'code'; phone: string; errorCode?: ErrorCode }
  | { step: 'deleted' | 'noAccount' | 'staffAccount' };

const STYLE = `
  body { margin: 0; padding: 20px; background: #F8FAFC; color: #1E293B; font: 18px/1.7 system-ui, sans-serif; }
  header, main, footer { max-width: 480px; margin: 0 auto 16px; box-sizing: border-box; }
  header { display: flex; justify-content: space-between; align-items: center; }
  header b, h1, a { color: #0D4C92; }
  header b, h1 { font-size: 24px; margin: 0; }
  main { padding: 24px; border-radius: 16px; background: #FFFFFF; box-shadow: 0 2px 8px #1E293B14; }
  label { font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 56px; margin-top: 8px; font: inherit; }
  input { padding: 0 16px; border: 1px solid #475569; border-radius: 12px; }
  button { margin-top: 16px; border: 0; border-radius: 14px; background: #0D4C92; color: #FFFFFF; font-weight: 600; }
  button.danger { background: #7F1D1D; }
  [role] { padding: 12px 16px; border-radius: 12px; background: #EBF4FF; }
  [role=alert] { background: #FEE2E2; color: #7F1D1D; }`;

function renderError(text: PageText, errorCode: ErrorCode | undefined): string {
  const messages: Partial<Record<ErrorCode, string>> = text.errors;
  return errorCode ? `<p role="alert">${messages[errorCode] ?? text.otherError}</p>` : '';
}

// `state.phone` is the only request value in the page, and `phoneSchema` reduces it to `+digits`.
function renderStep(language: Language, state: PageState): string {
  const text = PAGE_TEXT[language];
  switch (state.step) {
    case 'phone':
      return `<p>${text.erased}</p><p>${text.kept}</p>
        <form method="post" action="/delete-account/code?language=${language}">
          <label>${text.phoneLabel}<input name="phone" type="tel" autocomplete="tel" required></label>
          ${renderError(text, state.errorCode)}
          <button>${text.sendCode}</button>
        </form>`;
    case 'code':
      return `<p>${text.erased} <b>${text.warning}</b></p>
        <form method="post" action="/delete-account/confirm?language=${language}">
          <input name="phone" type="hidden" value="${state.phone}">
          <label>${text.codeLabel}<input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
          ${renderError(text, state.errorCode)}
          <button class="danger">${text.confirm}</button>
        </form>
        <p><a href="/delete-account?language=${language}">${text.restart}</a></p>`;
    default:
      return `<p role="status">${text[state.step]}</p>`;
  }
}

export function renderPage(language: Language, supportPhone: string, state: PageState): string {
  const text = PAGE_TEXT[language];
  return `<!doctype html>
    <html lang="${language}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${text.title}</title>
    <style>${STYLE}</style>
    <header>
      <b>${text.brand}</b>
      <a href="/delete-account?language=${language === 'th' ? 'en' : 'th'}">${text.otherLanguage}</a>
    </header>
    <main><h1>${text.title}</h1>${renderStep(language, state)}</main>
    <footer>${text.support} <a href="tel:${supportPhone}">${supportPhone}</a></footer>
    </html>`;
}
