import AppText from './AppText';

export default function SectionLabel(textProps) {
  return <AppText role="heading" aria-level={2} variant="label" {...textProps} />;
}
