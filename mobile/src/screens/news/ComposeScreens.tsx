import { scopeOf } from '@townbell/contract/accounts';
import { ArticleEdit, NewArticle, type Article, type Priority } from '@townbell/contract/news';
import { isWithin, NATION, type UnitRef } from '@townbell/contract/units';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useMe } from '../../api/accounts';
import { publishArticle, useArticle, useArticleApi, useSetPicture } from '../../api/news';
import { CheckField } from '../../components/forms/CheckField';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { KeptFiles, PhotoField } from '../../components/forms/PhotoField';
import type { Description } from '../../components/forms/stale-edits';
import { TextField } from '../../components/forms/TextField';
import { requiredUnit, UnitField } from '../../components/forms/UnitField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { MarkdownField } from '../../components/markdown/MarkdownField';
import { PhotoTile } from '../../components/photos/PhotoTile';
import { Notice } from '../../components/ui/Notice';
import type { Confirmation } from '../../components/ui/SheetButton';
import { nameOf } from '../../format/units';
import { useAppNavigation, type RouteProps } from '../../routing/routes';

const ArticleFields = ArticleEdit.omit({ clientId: true, version: true }).extend({
  unit: requiredUnit('Choose an area.'),
  priority: NewArticle.shape.priority,
  image: KeptFiles,
});

const valuesOf = (article?: Article): z.input<typeof ArticleFields> => ({
  title: article?.title ?? '',
  body: article?.body ?? '',
  official: article?.official ?? false,
  pinned: article?.pinned ?? false,
  unit: article?.unit ?? NATION,
  priority: article?.priority ?? 'normal',
  keepImage: true,
  image: [],
});

const describe = ({ title, body, official, pinned, imageUrl }: Article): Description => ({
  Title: title,
  Article: body,
  'The Official tag': official ? 'on' : 'off',
  'The pin': pinned ? 'on' : 'off',
  'The picture': imageUrl ? 'added' : 'removed',
});

const PRIORITIES: Record<Priority, string> = {
  normal: 'Normal',
  important: 'Important',
  urgent: 'Urgent',
};

function Fields({
  form: { control },
  children,
}: Pick<DraftOf<typeof ArticleFields>, 'form'> & { children?: ReactNode }): ReactNode {
  const isOfficer = useMe().role === 'officer';
  return (
    <>
      <Notice
        tone="caution"
        text="Only INEC declares results. Do not publish a tally or name a winner."
      />
      <TextField control={control} name="title" label="Title" />
      <MarkdownField control={control} name="body" label="Article" />
      {children}
      {isOfficer && <CheckField control={control} name="official" label="Tag as Official" />}
      <CheckField control={control} name="pinned" label="Pin to the top of the feed" />
      <PhotoField control={control} name="image" label="Picture (optional)" max={1} />
    </>
  );
}

const askBeforeAlerting = (area: UnitRef): Confirmation => ({
  question: 'Send this as urgent?',
  consequence: `It goes to the inbox of every member in ${nameOf(area)}. Its area and priority cannot be changed afterwards.`,
  answer: 'Yes, send it',
});

export function ComposeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe();
  const widest = scopeOf(me) ?? NATION;
  const draft = useDraftForm(ArticleFields, { ...valuesOf(), unit: widest });
  const { control } = draft.form;
  const area = useWatch({ control, name: 'unit' }) ?? widest;
  const isUrgent = useWatch({ control, name: 'priority' }) === 'urgent';
  const { isValid } = useFormState({ control });

  /** An article for a place where its author does not live is only in the wider list. */
  function showInNews(): void {
    const isForHome = me.homeUnit && isWithin(me.homeUnit, area);
    navigation.popTo('News', { view: isForHome ? 'home' : 'managed' });
  }

  return (
    <FormScreen
      title="Compose"
      draft={draft}
      submitTitle="Publish"
      confirmation={isUrgent && isValid ? askBeforeAlerting(area) : undefined}
      onSubmit={({ image, unit, ...article }) =>
        draft.enqueue(publishArticle({ ...article, unitId: unit.id }, image))
      }
      onDone={showInNews}
    >
      <UnitField control={control} name="unit" label="Area" within={widest} />
      <Fields form={draft.form}>
        <ChoiceField
          control={control}
          name="priority"
          label="Priority"
          choices={PRIORITIES}
          hint="Urgent also goes to each member's inbox. A phone with Townbell closed may show it late, or not at all."
        />
      </Fields>
    </FormScreen>
  );
}

function EditArticleForm({ article }: { article: Article }): ReactNode {
  const api = useArticleApi();
  const setPicture = useSetPicture();
  const draft = useRecordForm(ArticleFields, { record: article, api, valuesOf, describe });

  async function save({ image, ...edit }: z.output<typeof ArticleFields>): Promise<void> {
    const saved = await draft.saveRecord(ArticleEdit.parse(edit));
    if (image[0]) await setPicture(saved, image[0]);
  }

  return (
    <FormScreen title="Edit article" draft={draft} submitTitle="Save changes" onSubmit={save}>
      <Fields form={draft.form} />
      {article.imageUrl ? (
        <>
          <PhotoTile source={article.imageUrl} label="the current picture" />
          <CheckField
            control={draft.form.control}
            name="keepImage"
            label="Keep the current picture, unless I add another"
          />
        </>
      ) : null}
    </FormScreen>
  );
}

export function EditArticleScreen({ route }: RouteProps<'EditArticle'>): ReactNode {
  return (
    <WithRecord title="Edit article" read={useArticle(route.params.id)}>
      {(article) => <EditArticleForm article={article} />}
    </WithRecord>
  );
}
