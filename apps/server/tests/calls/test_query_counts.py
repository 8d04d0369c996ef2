from tests.support.push import register_device


def test_ring_takes_five_queries_for_any_number_of_phones(
    holder_tablet_client, member_client, contract, simulator, count_queries
):
    register_device(holder_tablet_client)
    register_device(member_client)

    assert count_queries(lambda: simulator.start_call(contract.contract_no)) == 5


def test_history_query_count_does_not_grow_with_the_page(holder_client, start_call, count_queries):
    holder_client.post(f"{start_call().url}/open")
    expected_count = count_queries(lambda: holder_client.get("/calls"))

    for door in ("entrance", "gate", "barrier"):
        holder_client.post(f"{start_call(door).url}/open")

    assert count_queries(lambda: holder_client.get("/calls")) == expected_count
