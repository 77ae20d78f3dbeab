from tests.support.clients import call_server


def prepare_block(test_client, blocker, blocked):
    return test_client.prepare_request("PUT", f"/blocks/{blocked.id}", blocker)


def block_profile(test_client, blocker, blocked):
    return call_server(prepare_block(test_client, blocker, blocked))


def unblock_profile(test_client, blocker, blocked):
    return test_client.delete(f"/blocks/{blocked.id}", blocker)
