import { appLinkFor } from '@townbell/contract/inviting';
import escapeHtml from 'escape-html';
import type { Settings } from '../../core/settings.ts';

const CODE_STYLE = `padding: 16px; border-radius: 12px; background: #fbf1d3; font-size: 28px;
  font-weight: 700; letter-spacing: 3px; text-align: center; user-select: all`;

const storeLink = (name: string, url: string | undefined): string =>
  url ? `<p><a href="${escapeHtml(url)}">Get Townbell on ${name}</a></p>` : '';

export const invitationPage = (code: string, settings: Settings): string => `
  <p>Volunteer in your ward, and stand watch over your vote. Your referral code is:</p>
  <p style="${CODE_STYLE}">${escapeHtml(code)}</p>
  <a class="button" href="${escapeHtml(appLinkFor(code))}">Open Townbell with this code</a>
  <h2>No app yet?</h2>
  <p>Install Townbell. Then come back to this page, or type the code when you create your account.</p>
  ${storeLink('Google Play', settings.PLAY_STORE_URL)}
  ${storeLink('the App Store', settings.APP_STORE_URL)}
  <p><a href="../privacy">Privacy notice</a></p>`;

export const BROKEN_LINK_PAGE =
  '<p>Ask your friend to send it again. You can also join Townbell with no code.</p>';
