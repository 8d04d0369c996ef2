from kalitka.core.task_queue import celery


def test_ring_takes_six_queries_for_any_number_of_phones(
    holder_tablet_client, member_client, contract, simulator, count_queries, monkeypatch
):
    # The push tasks stay in the broker, as they do until a worker takes them.
    monkeypatch.setitem(celery.conf, "task_always_eager", False)

    assert count_queries(lambda: simulator.start_call(contract.contract_no)) == 6


def test_history_query_count_does_not_grow_with_the_page(holder_client, start_call, count_queries):
    holder_client.post(f"{start_call().url}/open")
    expected_count = count_queries(lambda: holder_client.get("/calls"))

    for door in ("entrance", "gate", "barrier"):
        holder_client.post(f"{start_call(door).url}/open")

    assert count_queries(lambda: holder_client.get("/calls")) == expected_count
