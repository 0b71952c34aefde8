import type { EventDetail } from "@city-events/core";
import { View } from "react-native";
import { Avatar } from "@/components/avatar";
import { Text } from "@/components/text";
import { plural } from "@/lib/plural";

const MOST_AVATARS = 5;

function sentence([first, second]: string[], count: number): string {
  if (count === 1) return `${first} is going`;
  return `${first} and ${count === 2 ? second : plural(count - 1, "other friend")} are going`;
}

export function FriendsGoing({ event }: { event: EventDetail }) {
  const { friends_going: friends, friends_going_count: count } = event;
  if (count === 0) return null;
  const names = friends.map(({ display_name }) => display_name);
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-row pl-1.5">
        {friends.slice(0, MOST_AVATARS).map(({ id, display_name }) => (
          <Avatar
            key={id}
            name={display_name}
            size="small"
            className="-ml-1.5 size-9 border-2 border-background"
          />
        ))}
      </View>
      <Text kind="label" className="flex-1">
        {sentence(names, count)}
      </Text>
    </View>
  );
}
