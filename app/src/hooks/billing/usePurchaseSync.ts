export function usePurchaseSync(): void {}
