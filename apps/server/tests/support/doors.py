from uuid import uuid4


def get_entrance(address):
    return next(door for door in address["doors"] if door["kind"] == "entrance")


def open_door(client, door, idempotency_key=None, **query):
    """Like the app, send a new idempotency key unless the tap is a repeat."""
    headers = {"Idempotency-Key": idempotency_key or str(uuid4())}
    return client.post(f"/doors/{door['id']}/open", headers=headers, query_string=query)
