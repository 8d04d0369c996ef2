import { simulatorUrl } from './service-urls';

const POLL_INTERVAL_MS = 1_000;
const DISPLAY_DURATION_MS = 15_000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; max-width: 400px;
  margin: auto; padding: 12px 16px; border-radius: 20px; background: #1f2937; color: #fff;
  box-shadow: 0 8px 24px #0004; font: 14px/20px system-ui; white-space: pre-line;
  pointer-events: none`;

interface Sms {
  phone: string;
  text: string;
  sentAt: string;
}

async function fetchRecentSms() {
  const response = await fetch(`${simulatorUrl}/control/sms`);
  const [sms]: Sms[] = await response.json();
  return sms && Date.now() - Date.parse(sms.sentAt) < DISPLAY_DURATION_MS ? sms : null;
}

/** Shows each SMS that the simulator receives after page load, as a phone's notification would. */
export function startSmsBanner() {
  const startedAtMs = Date.now();
  const banner = document.createElement('aside');
  Object.assign(banner, { ariaLabel: 'SMS', hidden: true, style: BANNER_STYLE });
  document.body.append(banner);

  setInterval(async () => {
    const sms = await fetchRecentSms().catch(() => null);
    banner.hidden = !sms || Date.parse(sms.sentAt) < startedAtMs;
    banner.textContent = sms && `SMS to ${sms.phone}\n${sms.text}`;
  }, POLL_INTERVAL_MS);
}
