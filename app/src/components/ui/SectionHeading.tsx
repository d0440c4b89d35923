import {Text, type Tone} from './Text';

export function SectionHeading({title, count, tone = 'muted'}: {title: string; count: number; tone?: Tone}) {
  return (
    <Text role="heading" size="small" weight="bold" tone={tone}>
      {title} · {count}
    </Text>
  );
}
