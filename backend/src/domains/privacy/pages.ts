import { DELETION_NOTICE, privacyNotice, type Operator } from '@townbell/contract/privacy';
import escapeHtml from 'escape-html';

export const privacyPage = (operator: Operator): string =>
  privacyNotice(operator)
    .map(({ heading, text }) => `<h2>${heading}</h2><p>${escapeHtml(text)}</p>`)
    .join('') + '<p><a href="/delete-account">Delete my account</a></p>';

export const deletionForm = (problem?: string): string => `
  <p>${DELETION_NOTICE}</p>
  ${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
  <form method="post">
    <label>Phone number or email <input name="contact" autocomplete="username" required></label>
    <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
    <button class="button">Delete my account for good</button>
  </form>`;

export const DELETED_PAGE =
  '<p>If Townbell is still on your phone, uninstall it to remove any unsent work.</p>';
