import type { DraftFields } from '@field-notices/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { get, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, type IconName } from '@/component/common/Icon';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import { useAnchors, useFieldAnchor } from './fieldAnchors';
import type { DraftPath } from './useSubject';

interface Props {
  title: string;
  icon: IconName;
  /** What is inside, so that folding hides nothing that will be issued. */
  summary: string;
  /** It unfolds when one of these is asked for, or has an error. */
  fields: DraftPath[];
  children: ReactNode;
}

export function Fold({ title, icon, summary, fields, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const { target } = useAnchors();
  const { frame, raise } = useFieldAnchor(title);
  const { errors } = useFormState<DraftFields>();
  if (!open && fields.some((field) => field === target?.field || get(errors, field))) setOpen(true);
  return (
    <View ref={frame} collapsable={false} className="rounded-2xl border border-line">
      <Tappable
        aria-expanded={open}
        onPress={() => {
          setOpen(!open);
          if (!open) raise();
        }}
        className="flex-row items-center gap-3 px-4 py-2"
      >
        <Icon name={icon} tone="plum" />
        <View className="flex-1">
          <Txt variant="strong">{title}</Txt>
          <Txt variant="small" numberOfLines={2}>
            {summary}
          </Txt>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tappable>
      {open && <View className="gap-4 p-3">{children}</View>}
    </View>
  );
}
