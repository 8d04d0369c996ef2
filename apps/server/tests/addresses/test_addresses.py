def test_user_without_contracts_has_no_addresses(stranger_client, address):
    assert stranger_client.list_items("/addresses") == []


def test_family_member_sees_the_address_with_the_family_role(member_client, address):
    [shared_address] = member_client.list_items("/addresses")

    assert (shared_address["id"], shared_address["role"]) == (address["id"], "family")


def test_neighbours_share_their_doors(address, neighbour_client):
    [neighbour_address] = neighbour_client.list_items("/addresses")

    assert [door["id"] for door in neighbour_address["doors"]] == [
        door["id"] for door in address["doors"]
    ]


def test_label_changes_only_for_its_user(holder_client, member_client, address):
    member_client.patch(f"/addresses/{address['id']}", json={"label": "Parents"})

    assert member_client.list_items("/addresses")[0]["label"] == "Parents"
    assert holder_client.list_items("/addresses")[0]["label"] == address["label"]


def test_null_label_restores_the_operator_label(holder_client, address):
    holder_client.patch(f"/addresses/{address['id']}", json={"label": "Dacha"})

    response = holder_client.patch(f"/addresses/{address['id']}", json={"label": None})

    assert response.json["label"] == address["label"]


def test_muting_calls_keeps_the_label(holder_client, address):
    holder_client.patch(f"/addresses/{address['id']}", json={"label": "Dacha"})

    response = holder_client.patch(f"/addresses/{address['id']}", json={"callsMuted": True})

    assert (response.json["label"], response.json["callsMuted"]) == ("Dacha", True)
