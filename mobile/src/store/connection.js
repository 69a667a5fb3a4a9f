import { computed, observable } from "@legendapp/state";

export const connection$ = observable({ hasNetwork: true, isServerReachable: true });

export const isOnline$ = computed(() => connection$.hasNetwork.get() && connection$.isServerReachable.get());
