"""The field types of a multiple-choice answer."""

from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BeforeValidator, Field, TypeAdapter

from haribiyori.schemas import Label

Choice = TypeVar("Choice", bound=str)

MAX_CHOICE_COUNT = 100


def get_sort_index(choice: str) -> int:
    return list(type(choice)).index(choice) if isinstance(choice, StrEnum) else MAX_CHOICE_COUNT


def normalize_choices(choices: list[Choice]) -> list[Choice]:
    """Remove repeats and sort in declaration order, so that equal selections compare equal."""
    return sorted(dict.fromkeys(choices), key=get_sort_index)


Choices = Annotated[
    list[Choice], Field(max_length=MAX_CHOICE_COUNT), AfterValidator(normalize_choices)
]
ChoiceOrLabel = Annotated[
    Choice | str,
    Field(union_mode="left_to_right"),
    BeforeValidator(TypeAdapter(Label).validate_python),
]
# Also accepts answers in free text, which follow the members of the enum.
OpenChoices = Choices[ChoiceOrLabel[Choice]]
