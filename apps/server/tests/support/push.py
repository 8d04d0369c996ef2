def get_push_token(client):
    return f"push-{client.session_id}"


def get_call_token(client):
    return f"call-{client.session_id}"


def register_device(client, **overrides):
    body = {
        "platform": "ios",
        "pushToken": get_push_token(client),
        "callToken": get_call_token(client),
        **overrides,
    }
    return client.put("/device-token", json=body)


def list_messages(push_sender, client, message_class):
    """Return the messages of one class that were sent to the tokens of `register_device`."""
    tokens = {get_push_token(client), get_call_token(client)}
    return [
        push.message
        for push in push_sender.pushes
        if push.token in tokens and isinstance(push.message, message_class)
    ]
