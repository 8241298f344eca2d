import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';

type Props<Value> = {
  title: string;
  values: readonly Value[];
  getLabel: (value: NoInfer<Value>) => string;
  value: Value;
  onChange: (value: Value) => void;
};

export function SettingChoice<Value extends string | number>({
  title,
  values,
  getLabel,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const options = values.map((option) => ({ value: option, label: getLabel(option) }));
  return (
    <>
      <SectionHeading title={title} />
      <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
    </>
  );
}
