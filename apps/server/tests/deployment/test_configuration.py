import re

from pydantic import BaseModel

from dev.environment import REPOSITORY_DIRECTORY
from kalitka.core.production_settings import ProductionSettings


def collect_fields_by_variable(model, prefix=""):
    fields = {}
    for name, field in model.model_fields.items():
        variable = prefix + name.upper()
        if isinstance(field.annotation, type) and issubclass(field.annotation, BaseModel):
            fields |= collect_fields_by_variable(field.annotation, f"{variable}__")
        else:
            fields[variable] = field
    return fields


def read_words(relative_path):
    return set(re.findall(r"\w+", (REPOSITORY_DIRECTORY / relative_path).read_text()))


def test_deployment_files_name_every_required_variable():
    fields = collect_fields_by_variable(ProductionSettings)
    required_variables = {variable for variable, field in fields.items() if field.is_required()}

    named_variables = read_words("deploy/.env.example") | read_words("deploy/compose.yaml")

    assert required_variables - named_variables == set()


def test_deployment_page_documents_every_variable():
    variables = {
        re.sub("^OPERATOR_[AB]", "OPERATOR_x", variable)
        for variable in collect_fields_by_variable(ProductionSettings)
    }

    assert variables - read_words("docs/deployment.md") == set()
