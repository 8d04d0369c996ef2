def test_update_keeps_omitted_fields(stranger_client):
    stranger_client.patch("/me", json={"name": "Анна"})

    stranger_client.patch("/me", json={"notifyCalls": False})

    profile = stranger_client.get("/me").json
    assert (profile["name"], profile["notifyCalls"]) == ("Анна", False)


def test_null_clears_the_name(stranger_client):
    stranger_client.patch("/me", json={"name": "Анна"})

    assert stranger_client.patch("/me", json={"name": None}).json["name"] is None


def test_pasted_name_loses_extra_whitespace(stranger_client):
    response = stranger_client.patch("/me", json={"name": " Анна \n Петрова\u00a0"})

    assert response.json["name"] == "Анна Петрова"


def test_update_is_announced_to_other_devices(stranger_client, sign_in, socket_events):
    second_device = sign_in(stranger_client.phone)

    stranger_client.patch("/me", json={"language": "ru"})

    assert "profile" in socket_events.list_changed_resources(second_device)
