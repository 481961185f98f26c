import type { ProductId } from '@woolgather/domain/billing/products';
import type { StoreProduct } from '../../device/billing';
import { useQuery } from '../../hooks/useQuery';
import {
  queryMembership,
  useListStoreProductsQuery,
} from '../../services/billingEndpoints';

export type ProductOf<Id extends ProductId> = StoreProduct & { id: Id };

export interface StoreProducts<Id extends ProductId> {
  /** Undefined until loaded. Empty when the app has no store or the server could not credit a purchase. */
  products: ProductOf<Id>[] | undefined;
  error: unknown;
  refetchProducts: () => void;
}

/** The products among `productIds` that can be bought now, in that order. */
export function useStoreProducts<Id extends ProductId>(
  productIds: readonly Id[],
): StoreProducts<Id> {
  const productsQuery = useListStoreProductsQuery();
  const membershipQuery = useQuery(queryMembership());
  const allProducts =
    membershipQuery.data &&
    (membershipQuery.data.acceptsPurchases ? productsQuery.data : []);

  return {
    products:
      allProducts &&
      productIds.flatMap(id =>
        allProducts.filter(
          (product): product is ProductOf<Id> => product.id === id,
        ),
      ),
    error: membershipQuery.error ?? productsQuery.error,
    refetchProducts() {
      productsQuery.refetch();
      membershipQuery.refetch();
    },
  };
}
