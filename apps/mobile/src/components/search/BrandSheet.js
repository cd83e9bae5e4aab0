import { foldText } from '@bagwright/discs';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionRow, SearchBox, Sheet, SheetPage, Text, layout } from '../../design-system';
import { selectActiveBrands, selectSnapshot } from '../../store/catalog/catalogSelectors';
import { selectFilters } from '../../store/search/searchSelectors';
import { brandToggled } from '../../store/search/searchSlice';
import CatalogNeeded from '../app/CatalogNeeded';
import FilterSheetFooter from './FilterSheetFooter';

function BrandRow({ brand }) {
  const dispatch = useDispatch();
  const checked = useSelector((state) => selectFilters(state).brandIds.includes(brand.id));
  return (
    <ActionRow
      role="checkbox"
      aria-checked={checked}
      icon={checked ? 'checkbox' : 'square-outline'}
      label={brand.name}
      onPress={() => dispatch(brandToggled(brand.id))}
    />
  );
}

const renderBrand = ({ item }) => <BrandRow brand={item} />;

export default function BrandSheet({ onClose }) {
  const [text, setText] = useState('');
  const snapshot = useSelector(selectSnapshot);
  const wanted = foldText(text);
  const brands = useSelector(selectActiveBrands)
    .filter((brand) => foldText(brand.name).includes(wanted));

  return (
    <Sheet tall onClose={onClose}>
      <SheetPage
        title="Brands"
        scrolls={false}
        footer={<FilterSheetFooter cleared={{ brandIds: [] }} onDone={onClose} />}
      >
        <View style={layout.page}>
          <SearchBox label="Search brands" value={text} onChangeText={setText} />
        </View>
        <FlatList
          data={brands}
          renderItem={renderBrand}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.list}
          ListEmptyComponent={
            snapshot ? <Text tone="muted">No brand has that name.</Text> : <CatalogNeeded />
          }
        />
      </SheetPage>
    </Sheet>
  );
}
