import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../../hooks/useRuntime';
import { getBillingFailure } from '../../../services/billing';
import { purchasePremium, updateEntitlement } from '../../../stores/entitlementStore';

type StoreRequest = 'purchase' | 'restore';

/** The store's price, and the purchase or restore request that is running or ran last. */
export function useCheckout() {
  const { entitlement, queryClient, services } = useRuntime();
  const { billing } = services;
  const mutationKey = ['billing', 'request'];

  const product = useQuery({
    queryKey: ['billing', 'product'],
    queryFn: () => billing.getProduct(),
    refetchOnReconnect: true,
  });
  const request = useMutation({
    mutationKey,
    mutationFn: async (kind: StoreRequest) =>
      kind === 'purchase'
        ? purchasePremium(entitlement, billing)
        : updateEntitlement(entitlement, () => billing.restore()),
  });

  function sendRequest(kind: StoreRequest): void {
    // Two touches can arrive before the render that disables the button.
    if (queryClient.isMutating({ mutationKey }) === 0) request.mutate(kind);
  }

  function reloadPrice(): void {
    request.reset();
    void product.refetch();
  }

  const hasPriceError = product.isError && !product.isFetching;
  return {
    price: product.isSuccess ? product.data.price : undefined,
    priceFailure: hasPriceError ? getBillingFailure(product.error) : undefined,
    runningRequest: request.isPending ? request.variables : undefined,
    outcome: request.data === 'cancelled' ? undefined : request.data,
    sendRequest,
    reloadPrice,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
