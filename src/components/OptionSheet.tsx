import OptionList, {
  MIN_SEARCHABLE_OPTION_COUNT,
  type OptionListProps,
} from './OptionList';
import Sheet, { type SheetProps } from './Sheet';

type Props<Value extends string> = OptionListProps<Value> &
  Pick<SheetProps, 'isOpen' | 'title' | 'message' | 'footer' | 'onClose'>;

/** A selection closes the sheet, unless `isMultiple` is set. */
export default function OptionSheet<Value extends string>({
  options,
  selectedValues,
  isMultiple,
  maxCount,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  function selectValue(value: Value) {
    onSelect(value);
    if (!isMultiple) {
      sheetProps.onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      isTall={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
    >
      <OptionList
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        maxCount={maxCount}
        onSelect={selectValue}
      />
    </Sheet>
  );
}
