import type { UpgradeReason } from '@mynah/core/plans';
import { create } from 'zustand';

export const usePaywall = create<{ open: boolean; reason?: UpgradeReason }>(() => ({ open: false }));

/** Shows the Paywall over whatever is on screen, which stays as it is. The API client calls it when Pro would help. */
export const openPaywall = (reason?: UpgradeReason) => usePaywall.setState({ open: true, reason });

export const closePaywall = () => usePaywall.setState({ open: false });
