import json
import re

from dev.simulator.app import create_simulator_app
from dev.simulator.openapi import OUTPUT_PATH, build_document
from dev.simulator.operations import OPERATIONS

OPERATOR_PREFIX = "/operators/opA"


def test_published_file_is_current():
    assert json.loads(OUTPUT_PATH.read_text()) == build_document()


def test_simulator_serves_exactly_the_published_operations(simulator_server):
    served_routes = {
        f"{method} {re.sub('<.*?>', '*', rule.rule.removeprefix(OPERATOR_PREFIX))}"
        for rule in create_simulator_app(simulator_server.runtime).url_map.iter_rules()
        if rule.rule.startswith(OPERATOR_PREFIX)
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert served_routes == {re.sub("{.*?}", "*", operation.route) for operation in OPERATIONS}
