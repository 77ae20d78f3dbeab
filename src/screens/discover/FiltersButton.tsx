import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { EMPTY_FILTERS } from '../../store/discoverFiltersSlice';
import FilterFields from './FilterFields';
import { useActiveFilters } from './useActiveFilters';
import { useDiscoverFilters } from './useDiscoverFilters';

/** Opens the Filters sheet, which edits a draft until Apply is pressed. */
export default function FiltersButton() {
  const { t } = useTranslation();
  const { filters, applyFilters } = useDiscoverFilters();
  const activeFilterCount = useActiveFilters().length;
  const [draft, setDraft] = useState(filters);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    setDraft(filters);
    setIsOpen(true);
  }

  function applyDraft() {
    applyFilters(draft);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('discover.filters.title')}
        badgeCount={activeFilterCount}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        title={t('discover.filters.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            <Button
              label={t('discover.filters.reset')}
              variant="neutral"
              onPress={() => setDraft(EMPTY_FILTERS)}
            />
            <Button label={t('discover.filters.apply')} onPress={applyDraft} />
          </ButtonRow>
        }
      >
        <FilterFields
          filters={draft}
          onChange={changes =>
            setDraft(current => ({ ...current, ...changes }))
          }
        />
      </Sheet>
    </>
  );
}
