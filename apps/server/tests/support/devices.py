import re

from flask.testing import FlaskClient

from kalitka.authorization.caller import authenticate_token, issue_access_token
from tests.support.responses import read_created_body


class DeviceActions:
    """A mixin for clients with `get` and `post` methods."""

    def list_items(self, path, **query):
        response = self.get(path, query_string=query)
        assert response.status_code == 200, response.json
        return response.json["items"]

    def link_contract(self, contract):
        """Link the simulator's contract and return its first address."""
        response = self.post("/accounts/link", json=build_link_body(contract))
        return read_created_body(response)["addresses"][0]


class DeviceClient(DeviceActions, FlaskClient):
    """A signed-in phone. Its access token is always fresh, so tests can move the clock."""

    def __init__(self, app, sign_in_result):
        super().__init__(app, app.response_class, use_cookies=False)
        self.phone = sign_in_result["user"]["phone"]
        self.access_token = sign_in_result["accessToken"]
        self.refresh_token = sign_in_result["refreshToken"]
        with app.test_request_context():
            self.caller = authenticate_token(self.access_token, "access")
        self.user_id = str(self.caller.user_id)
        self.session_id = str(self.caller.session_id)

    def open(self, *args, **kwargs):
        with self.application.app_context():
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {issue_access_token(self.caller)}"
        return super().open(*args, **kwargs)


def sign_in_device(app, simulator, phone):
    client = app.test_client(use_cookies=False)
    client.post("/auth/code", json={"phone": phone})
    body = {"phone": phone, "code": read_sms_code(simulator, phone), "language": "en"}
    return DeviceClient(app, client.post("/auth/verify", json=body).json)


def build_link_body(contract, **overrides):
    return {
        "operator": contract.operator,
        "contractNo": contract.contract_no,
        "password": contract.password,
        **overrides,
    }


def read_sms_code(simulator, phone):
    return re.search(r"\b\d{6}\b", simulator.list_sms_texts(phone)[0]).group()
