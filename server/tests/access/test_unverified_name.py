from dev.factories.pairs import create_conversation


def test_thread_shows_last_verified_name_after_rename(
    test_client, female_candidate, male_candidate
):
    create_conversation(male_candidate, female_candidate)
    test_client.patch("/profile", male_candidate, json={"displayName": "Unreviewed"})

    response = test_client.get("/chats", female_candidate)

    card = response.json["items"][0]["otherProfile"]
    assert (card["access"], card["displayName"]) == ("unavailable", "Yusuf")
