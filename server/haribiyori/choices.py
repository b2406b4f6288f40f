"""The field type of a multiple-choice answer."""

from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field

Choice = TypeVar("Choice", bound=StrEnum)


def get_declaration_index(choice: StrEnum) -> int:
    return list(type(choice)).index(choice)


def normalize_choices(choices: list[Choice]) -> list[Choice]:
    """Remove repeats and sort in declaration order, so that equal selections compare equal."""
    return sorted(set(choices), key=get_declaration_index)


Choices = Annotated[list[Choice], Field(max_length=100), AfterValidator(normalize_choices)]
