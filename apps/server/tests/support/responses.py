def read_created_body(response):
    assert response.status_code == 201, response.json
    return response.json


def read_error(response):
    return response.status_code, response.json["code"]


def list_values(client, path, field, **query):
    return [item[field] for item in client.list_items(path, **query)]
