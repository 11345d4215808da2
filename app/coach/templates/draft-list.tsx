import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAccount, useAccountState } from '@/context/account';
import { useToast } from '@/context/toast';
import type { KeptDraft } from '@/domain/training/building/packing';
import { useAction } from '@/hooks/use-action';
import { facts } from '@/locales/prescription';
import { draftNameOf, isDraftName } from '../builder/source';
import { useRoster } from '../members/roster';

function DraftRow({ kept }: { kept: KeptDraft }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useNavigation();
  const toast = useToast();
  const { run } = useAction();
  const { target, plan } = kept;
  const member = useRoster().data?.find(({ id }) => id === target.memberId);
  const title = plan.title.trim() || t('builder.untitled');
  const keep = (draft: KeptDraft | undefined): Promise<void> =>
    store.changeDraft(draftNameOf(target), () => draft);

  async function discard(): Promise<void> {
    await keep(undefined);
    toast({
      text: t('builder.discarded'),
      action: { title: t('common.undo'), onPress: () => run(() => keep(kept)) },
    });
  }

  return (
    <ListRow
      title={title}
      detail={facts(
        member && t('builder.forMember', { name: member.name }),
        t('training.weeks', { count: plan.weeks }),
        t('training.workouts', { count: plan.workouts.length }),
      )}
      onPress={() => navigation.navigate('Builder', target)}
      action={
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('builder.discardDraft', { title })}
          onPress={() => run(discard)}
        />
      }
    />
  );
}

export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const all = useAccountState((state) => state.drafts);
  const drafts = Object.keys(all)
    .filter(isDraftName)
    .flatMap((name) => all[name] ?? []);
  if (drafts.length === 0) return null;
  return (
    <Section title={t('builder.drafts')}>
      <ListCard>
        {drafts.map((kept) => (
          <DraftRow key={draftNameOf(kept.target)} kept={kept} />
        ))}
      </ListCard>
    </Section>
  );
}
