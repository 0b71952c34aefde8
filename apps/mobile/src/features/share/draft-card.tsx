import type { Draft } from "@city-events/core";
import { observer } from "mobx-react-lite";
import { useState } from "react";
import { View } from "react-native";
import { Badge } from "@/components/badge";
import { Banner } from "@/components/banner";
import { Flyer } from "@/components/flyer";
import { Icon } from "@/components/icon";
import { Pill } from "@/components/pill";
import { CheckMark } from "@/components/rows";
import { Text } from "@/components/text";
import { Touch } from "@/components/touch";
import { now } from "@/lib/clock";
import type { Edits, ShareReview } from "@/store/share-review";
import { CornerButton } from "./corner-button";
import { DraftFields, fieldOf } from "./draft-fields";
import { LinkNotice, MatchNotice, savesExisting } from "./draft-notices";
import { todoInWords, whenInWords } from "./draft-words";

interface DraftProps {
  review: ShareReview;
  draft: Draft;
}

const posterOf = (draft: Draft) => (draft.keep_poster ? draft.poster_url : null);

function PosterSwitch({ review, draft }: DraftProps) {
  const { id, poster_url, keep_poster } = draft;
  if (!poster_url) return null;
  return (
    <View className="items-start">
      <Pill
        icon={keep_poster ? "trash-outline" : "image-outline"}
        label={keep_poster ? "Remove the poster" : "Put the poster back"}
        onPress={() => review.edit(id, { keep_poster: !keep_poster })}
      />
    </View>
  );
}

const DraftBody = observer(function DraftBody(props: DraftProps & { showsFields: boolean }) {
  const { review, draft, showsFields } = props;
  const obstacle = review.obstacleOf(draft);
  const onEdit = (edits: Edits, options?: { typing: boolean }) =>
    review.edit(draft.id, edits, options);
  return (
    <>
      {obstacle && !(showsFields && fieldOf(obstacle)) && (
        <Banner icon="alert-circle-outline" tone="danger" title={obstacle.message} />
      )}
      <MatchNotice draft={draft} onEdit={onEdit} />
      {showsFields && (
        <DraftFields {...{ draft, obstacle, onEdit }} marksGaps={review.reading.foundEvents} />
      )}
      <LinkNotice draft={draft} />
    </>
  );
});

/** A share's only draft: its poster, with every field under it. */
export function SoleDraft({ review, draft }: DraftProps) {
  const poster = posterOf(draft);
  return (
    <View testID="draft" className="gap-4">
      {poster ? (
        <Flyer url={poster} seed={draft.id} className="h-60 rounded-3xl">
          <CornerButton
            icon="close"
            label="Remove the poster"
            onPress={() => review.edit(draft.id, { keep_poster: false })}
          />
        </Flyer>
      ) : (
        <PosterSwitch {...{ review, draft }} />
      )}
      <DraftBody {...{ review, draft }} showsFields />
    </View>
  );
}

function Summary({ draft }: { draft: Draft }) {
  const todo = savesExisting(draft) ? null : todoInWords(draft);
  const when = whenInWords(draft, now());
  return (
    <View className="flex-1 gap-0.5">
      {!!when && (
        <Text kind="note" tone="muted" numberOfLines={1} className="font-medium">
          {when}
        </Text>
      )}
      <Text kind="strong" numberOfLines={2}>
        {draft.title || "Untitled event"}
      </Text>
      {!!draft.venue_name && (
        <Text kind="small" tone="muted" numberOfLines={1}>
          {draft.venue_name}
        </Text>
      )}
      <View className="mt-0.5 flex-row flex-wrap gap-1">
        {!!draft.saved_event_id && <Badge tone="success" icon="checkmark" label="Saved" />}
        {draft.is_past && <Badge tone="warning" label="This date has passed" />}
        {!!todo && !draft.saved_event_id && <Badge tone="warning" label={todo} />}
      </View>
    </View>
  );
}

/** One of several drafts: a summary to tick, which opens into its fields. */
export const DraftCard = observer(function DraftCard({ review, draft }: DraftProps) {
  const [isOpen, setOpen] = useState(false);
  const isTicked = review.ticked.some(({ id }) => id === draft.id);
  const isSaved = !!draft.saved_event_id;
  const name = draft.title || "Untitled event";
  if (!isOpen && fieldOf(review.obstacleOf(draft))) setOpen(true);

  return (
    <View testID="draft" className="rounded-3xl bg-surface">
      <View className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          <Flyer url={posterOf(draft)} seed={draft.id} className="h-25 w-20" />
          {isSaved ? (
            <Summary draft={draft} />
          ) : (
            <Touch
              role="checkbox"
              aria-checked={isTicked}
              aria-label={name}
              onPress={() => review.tick(draft.id, !isTicked)}
              className="flex-1 flex-row items-center gap-2 self-stretch pr-1"
            >
              <Summary draft={draft} />
              <CheckMark checked={isTicked} />
            </Touch>
          )}
        </View>
        {!isSaved && <DraftBody {...{ review, draft }} showsFields={isOpen} />}
        {!isSaved && isOpen && <PosterSwitch {...{ review, draft }} />}
      </View>
      {!isSaved && (
        <Touch
          aria-label={`${isOpen ? "Hide" : "Edit"} details of ${name}`}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          className="min-h-11 flex-row items-center justify-center gap-1 border-t border-separator"
        >
          <Text kind="label">{isOpen ? "Hide details" : "Edit details"}</Text>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={14} />
        </Touch>
      )}
    </View>
  );
});
