import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import axios from 'axios';
import {AppState} from 'react-native';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

let isProbing = false;

function getProbeUrl(apiUrl: string): string {
  return `${apiUrl}/health/ready`;
}

/** Runs one probe at a time, so that a slow failure cannot overwrite a later success. */
export async function checkServerConnection(apiUrl: string): Promise<void> {
  if (isProbing) {
    return;
  }
  isProbing = true;
  try {
    await axios.get(getProbeUrl(apiUrl), {timeout: PROBE_TIMEOUT_MS});
    onlineManager.setOnline(true);
  } catch {
    onlineManager.setOnline(false);
  } finally {
    isProbing = false;
  }
}

/** Keeps the query cache's online and focus state current. Returns a function that stops it. */
export function monitorConnectivity(apiUrl: string): () => void {
  // NetInfo's own probe requests a third-party URL by default, and repeats the one below.
  NetInfo.configure({
    reachabilityUrl: getProbeUrl(apiUrl),
    reachabilityShouldRun: () => false,
  });

  const probeWhileOffline = () => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      checkServerConnection(apiUrl);
    }
  };
  const probeTimer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);
  const removeNetInfoListener = NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      probeWhileOffline();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    clearInterval(probeTimer);
    removeNetInfoListener();
    appStateSubscription.remove();
  };
}
