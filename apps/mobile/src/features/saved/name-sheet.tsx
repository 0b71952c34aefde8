import { CollectionName } from "@city-events/core";
import { useState } from "react";
import { Field } from "@/components/field";
import { Sheet } from "@/components/sheet";

interface NameSheetProps {
  open: boolean;
  title: string;
  name?: string;
  onClose: () => void;
  onSave: (name: string) => void;
}

/** Names a new collection or renames one. What was typed outlasts a swipe that closes it. */
export function NameSheet({ open, title, name = "", onClose, onSave }: NameSheetProps) {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();

  function save() {
    const parsed = CollectionName.safeParse(typed ?? name);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
    onSave(parsed.data);
    setTyped(undefined);
    onClose();
  }

  return (
    <Sheet open={open} title={title} onClose={onClose} onSave={save}>
      <Field
        label="Collection name"
        placeholder="Date nights"
        defaultValue={typed ?? name}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={save}
        autoFocus
      />
    </Sheet>
  );
}
