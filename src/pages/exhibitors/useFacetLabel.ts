import { useTranslation } from 'react-i18next';
import type { Facet, FacetValue } from './filters';

/** Returns the function that translates a value of a facet. */
export function useFacetLabel(): (facet: Facet, value: FacetValue) => string {
  const { t } = useTranslation();
  return (facet, value) => {
    const labels: Partial<Record<FacetValue, string>> = t(`enums.${facet}`, {
      returnObjects: true,
    });
    return labels[value] ?? value;
  };
}
