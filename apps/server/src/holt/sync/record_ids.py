"""Ids that derive from content, so that two devices creating the same record merge."""

from uuid import UUID, uuid5


def get_connection_id(from_card_id: UUID, to_card_id: UUID) -> UUID:
    return uuid5(from_card_id, str(to_card_id))


def get_reaction_id(card_id: UUID, user_id: UUID, emoji: str) -> UUID:
    return uuid5(card_id, f"{user_id}:{emoji}")
