import axios from 'axios';

type SentMessage = { recipient: string; text: string };

const POLL_INTERVAL_MS = 2000;
const WIDE_WINDOW_QUERY = '(min-width: 960px)';

async function describeLatestMessage(apiUrl: string): Promise<string> {
  try {
    const response = await axios.get<SentMessage[]>(
      `${apiUrl}/dev/sent-messages`,
    );
    const [message] = response.data;
    return message
      ? `To ${message.recipient}\n\n${message.text}`
      : 'The latest sign-in code appears here.';
  } catch {
    return `The API at ${apiUrl} is unreachable.`;
  }
}

/** Shows the latest sign-in code beside the column while the window is wide enough. */
export function mountSignInCodeNotice(apiUrl: string): void {
  const wideWindowQuery = window.matchMedia(WIDE_WINDOW_QUERY);
  const notice = document.createElement('aside');
  notice.className = 'sign-in-code-notice';
  // The body is the column and clips its children.
  document.documentElement.append(notice);

  async function updateNotice(): Promise<void> {
    notice.hidden = !wideWindowQuery.matches;
    if (notice.hidden || document.hidden) {
      return;
    }
    const text = `Development preview\n${await describeLatestMessage(apiUrl)}`;
    // Assigning identical text would clear the selection while the code is being copied.
    if (notice.textContent !== text) {
      notice.textContent = text;
    }
  }

  wideWindowQuery.addEventListener('change', updateNotice);
  setInterval(updateNotice, POLL_INTERVAL_MS);
  updateNotice();
}
