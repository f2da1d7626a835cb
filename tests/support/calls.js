import { buildCall } from './builders/calls';
import { pressButton } from './interactions';
import { mockApi } from './mockApi';
import { renderApp } from './renderApp';

export function renderCallScreen(options) {
  return renderApp({ url: '/call?unitId=unit-a101', ...options });
}

/** Opens the Call screen and presses `buttonName`. The server starts a call with `callFields`. */
export async function startCall(buttonName, callFields) {
  mockApi.onPost('/calls').reply(201, buildCall({ iceServers: [], ...callFields }));
  await renderCallScreen();
  await pressButton(buttonName);
}
