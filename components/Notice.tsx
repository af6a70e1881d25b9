import type { PropsWithChildren } from "react";
import { type Tone, TONES } from "../theme/palettes";
import { Card } from "./Card";
import type { IconName } from "./icons";
import { IconText } from "./IconText";

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}>;

/** A tinted card that states something, with its actions as children. */
export const Notice = ({ tone = "accent", children, ...content }: Props) => (
  <Card color={TONES[tone].container}>
    <IconText {...content} tone={tone} isOnTint />
    {children}
  </Card>
);
