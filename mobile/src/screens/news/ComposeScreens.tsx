import { ArticleEdit, type Article } from '@townbell/contract/news';
import type { ReactNode } from 'react';
import { publishArticle, useArticle, useEditArticle } from '../../api/news';
import { CheckField } from '../../components/forms/CheckField';
import { FormScreen } from '../../components/forms/FormScreen';
import { KeptFiles, PhotoField } from '../../components/forms/PhotoField';
import { TextField } from '../../components/forms/TextField';
import { useDraftForm, type DraftOf } from '../../components/forms/use-draft-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { MarkdownField } from '../../components/markdown/MarkdownField';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

const ArticleFields = ArticleEdit.extend({ image: KeptFiles });

function Fields({ form: { control } }: Pick<DraftOf<typeof ArticleFields>, 'form'>): ReactNode {
  return (
    <>
      <Notice
        tone="caution"
        text="Only INEC declares results. Do not publish a tally or name a winner."
      />
      <TextField control={control} name="title" label="Title" />
      <MarkdownField control={control} name="body" label="Article" />
      <CheckField control={control} name="official" label="Tag as Official" />
      <CheckField control={control} name="pinned" label="Pin to the top of the feed" />
      <PhotoField control={control} name="image" label="Picture (optional)" max={1} />
    </>
  );
}

export function ComposeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const draft = useDraftForm(ArticleFields, {
    title: '',
    body: '',
    official: false,
    pinned: false,
    image: [],
  });
  return (
    <FormScreen
      title="Compose"
      draft={draft}
      submitTitle="Publish"
      onSubmit={({ image, ...article }) => draft.enqueue(publishArticle(article, image))}
      onDone={() => navigation.popTo('News')}
    >
      <Fields form={draft.form} />
    </FormScreen>
  );
}

function EditArticleForm({ article }: { article: Article }): ReactNode {
  const save = useEditArticle(article.id);
  const draft = useDraftForm(ArticleFields, { ...article, keepImage: true, image: [] });
  return (
    <FormScreen
      title="Edit article"
      draft={draft}
      submitTitle="Save changes"
      onSubmit={({ image, ...edit }) => save(edit, image[0])}
    >
      <Fields form={draft.form} />
      {article.imageUrl ? (
        <CheckField
          control={draft.form.control}
          name="keepImage"
          label="Keep the current picture, unless I add another"
        />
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
