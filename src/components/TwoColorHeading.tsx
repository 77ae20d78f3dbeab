import RichText, { type RichTextProps } from './RichText';

export default function TwoColorHeading(props: RichTextProps) {
  return (
    <RichText role="heading" variant="title" weight="regular" {...props} />
  );
}
