import { useRef, useState } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { api, useSubmitScanMutation, type ScanResult } from '@/store/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';
import { getApiFailure, type ApiFailure } from '@/utils/apiFailure';

import { useIsOnline } from '../useDeviceState';
import { useProfile } from '../useProfile';

/** A later scan is a new one: a station stays open from a manager's clock-in to their clock-out. */
const SCAN_ID_LIFETIME_MS = 5 * 60_000;

export type ScanOutcome =
  | { kind: 'accepted'; result: ScanResult }
  | { kind: 'refused'; failure: ApiFailure; token: string }
  /** No reply arrived and the status could not be reloaded, so the scan may have been stored. */
  | { kind: 'unconfirmed'; retryConfirmation: () => void };

interface ClockScan {
  isSending: boolean;
  outcome: ScanOutcome | undefined;
  /** Is ignored until the previous scan's outcome has been cleared. */
  submitToken: (token: string) => void;
  clearOutcome: () => void;
}

export function useClockScan(): ClockScan {
  const { generateId, playHaptic } = useDevice();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const openShiftId = useProfile().openShift?.id;
  const [submitScan] = useSubmitScanMutation();
  const [isSending, setIsSending] = useState(false);
  const [outcome, setOutcome] = useState<ScanOutcome>();
  // The id is kept until a scan is accepted, so a rescan cannot undo a scan whose reply was lost.
  const pendingScan = useRef<{ scanId: string; expiresAtMs: number }>(undefined);
  // The camera reports a code on every frame, faster than state renders.
  const isLocked = useRef(false);

  function renewScanId(): void {
    const nowMs = Date.now();
    const scan = pendingScan.current;
    const scanId = scan && nowMs < scan.expiresAtMs ? scan.scanId : generateId();
    pendingScan.current = { scanId, expiresAtMs: nowMs + SCAN_ID_LIFETIME_MS };
  }

  async function sendToken(token: string): Promise<ScanOutcome> {
    const scanId = pendingScan.current?.scanId;
    const { data, error } = await submitScan({ body: { token, scanId } });
    return data
      ? { kind: 'accepted', result: data }
      : { kind: 'refused', failure: getApiFailure(error), token };
  }

  /** Determines from the member's status whether a scan that got no reply was stored. */
  async function confirmScan(token: string, failure: ApiFailure): Promise<ScanOutcome> {
    // The failed mutation has started a refetch, which a second request would only join.
    await dispatch(api.util.getRunningQueryThunk('getProfile', undefined));
    const profile = await dispatch(
      api.endpoints.getProfile.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
    if (profile.isSuccess) {
      if (profile.data.openShift?.id === openShiftId) return { kind: 'refused', failure, token };
      const repeatOutcome = await sendToken(token);
      if (repeatOutcome.kind !== 'refused' || !repeatOutcome.failure.isTransient)
        return repeatOutcome;
    }
    return {
      kind: 'unconfirmed',
      retryConfirmation: () => void showOutcome(confirmScan(token, failure)),
    };
  }

  async function resolveScan(token: string): Promise<ScanOutcome> {
    if (!isOnline)
      return { kind: 'refused', failure: { code: 'NETWORK_ERROR', isTransient: true }, token };
    const firstOutcome = await sendToken(token);
    return firstOutcome.kind === 'refused' && firstOutcome.failure.isTransient
      ? confirmScan(token, firstOutcome.failure)
      : firstOutcome;
  }

  async function showOutcome(pendingOutcome: Promise<ScanOutcome>): Promise<void> {
    setIsSending(true);
    const nextOutcome = await pendingOutcome;
    setIsSending(false);
    setOutcome(nextOutcome);
    playHaptic(nextOutcome.kind === 'accepted' ? 'success' : 'error');
    if (nextOutcome.kind === 'accepted') pendingScan.current = undefined;
  }

  return {
    isSending,
    outcome,
    submitToken: (token) => {
      if (isLocked.current) return;
      isLocked.current = true;
      renewScanId();
      void showOutcome(resolveScan(token));
    },
    clearOutcome: () => {
      isLocked.current = false;
      setOutcome(undefined);
    },
  };
}
