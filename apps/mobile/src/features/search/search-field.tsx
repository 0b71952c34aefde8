import { SEARCH_LIMITS } from "@city-events/core";
import { observer } from "mobx-react-lite";
import { useRef } from "react";
import { TextInput, View } from "react-native";
import { Icon } from "@/components/icon";
import { Touch } from "@/components/touch";
import { finder } from "./finder";

export const SearchField = observer(function SearchField() {
  const { criteria, type, set, remember } = finder();
  const input = useRef<TextInput>(null);
  return (
    <View className="mx-4 mt-3 min-h-11 flex-row items-center gap-2 rounded-field border border-field-border bg-field pl-3">
      <Icon name="search" size={18} className="text-muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search"
        placeholder="Try salsa saturday night wynwood"
        placeholderTextColorClassName="accent-muted"
        value={criteria.q}
        onChangeText={type}
        onSubmitEditing={() => remember()}
        maxLength={SEARCH_LIMITS.characters}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 font-normal text-[16px] text-foreground web:outline-none"
      />
      {!!criteria.q && (
        <Touch
          aria-label="Clear the text"
          onPress={() => {
            set({ q: "", plain: undefined });
            input.current?.focus();
          }}
          className="size-11 items-center justify-center"
        >
          <Icon name="close-circle" size={18} className="text-muted" />
        </Touch>
      )}
    </View>
  );
});
