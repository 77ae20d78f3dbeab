"""The exact keys of what one member receives about another. A new key needs a privacy review."""

FULL_CARD_KEYS = {
    "access",
    "age",
    "city",
    "country",
    "displayName",
    "gender",
    "hasGuardian",
    "id",
    "interest",
    "interestCooldownEndsAt",
    "isShortlisted",
    "mainPhoto",
    "occupation",
    "photoAccess",
    "sect",
    "sharedValues",
    "valuesScore",
}
CARD_KEYS = {
    "full": FULL_CARD_KEYS,
    "locked": {"access", "age", "country", "id", "initial", "interest"},
    "unavailable": {"access", "displayName", "id", "isBlocked"},
}
DETAIL_KEYS = {
    "about",
    "beard",
    "education",
    "hijab",
    "maritalHistory",
    "photos",
    "prayer",
    "prefAgeMax",
    "prefAgeMin",
    "prefCountries",
    "values",
}
PHOTO_KEYS = {"cardUrl", "fullUrl", "id", "isRestricted"}
INTEREST_SUMMARY_KEYS = {
    "createdAt",
    "direction",
    "expiresAt",
    "id",
    "isSentByGuardian",
    "note",
    "respondedAt",
    "status",
}
INTEREST_KEYS = INTEREST_SUMMARY_KEYS | {
    "otherProfile",
    "readAt",
    "sentByGuardianName",
    "sentByUserId",
}
SHORTLIST_ENTRY_KEYS = {"addedByName", "card", "createdAt", "id", "isAddedByViewer"}
PHOTO_REQUEST_KEYS = {"createdAt", "id", "requester", "status"}
CHAT_KEYS = {"interest", "messages", "otherProfile", "receipts", "state"}
CHAT_SUMMARY_KEYS = {
    "closed",
    "id",
    "interestId",
    "lastActivityAt",
    "lastMessage",
    "otherProfile",
    "unreadCount",
}
MESSAGE_KEYS = {
    "body",
    "clientId",
    "conversationId",
    "deliveredAt",
    "id",
    "kind",
    "readAt",
    "senderUserId",
    "sentAt",
    "sequenceNumber",
}
NOTIFICATION_KEYS = {
    "candidateGender",
    "candidateName",
    "createdAt",
    "guardianName",
    "id",
    "interestId",
    "isRead",
    "kind",
    "otherMemberName",
    "otherProfileId",
    "profileId",
}
