import type { ReactElement } from 'react';
import { CoverImage } from '../../components/cover-image/cover-image.component';
import { useServices } from '../../context/services.context';
import type { ItemSummary } from '../../domain/item';

export interface ItemCoverProps {
  item: Pick<ItemSummary, 'coverUri' | 'title' | 'authors'>;
  width: number;
}

export function ItemCover({ item, width }: ItemCoverProps): ReactElement {
  const { fileStorage } = useServices().adapters;
  const uri = item.coverUri === null ? null : fileStorage.getUri({ path: item.coverUri });
  return <CoverImage uri={uri} title={item.title} author={item.authors[0]} width={width} />;
}
