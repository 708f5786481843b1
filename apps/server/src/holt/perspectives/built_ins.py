from enum import StrEnum

from holt.assistant.inputs import PerspectiveContent


class BuiltInPerspectiveId(StrEnum):
    THINKING_FURTHER = "00000000-0000-4000-8000-000000000001"
    INVESTOR = "00000000-0000-4000-8000-000000000002"
    CUSTOMER = "00000000-0000-4000-8000-000000000003"
    SCEPTIC = "00000000-0000-4000-8000-000000000004"


BUILT_IN_PERSPECTIVES: dict[str, PerspectiveContent] = {
    BuiltInPerspectiveId.THINKING_FURTHER: PerspectiveContent(
        "Thinking further",
        "Follow the thought one step past where it stops: a consequence, a bolder version, or "
        "what it forces next.",
    ),
    BuiltInPerspectiveId.INVESTOR: PerspectiveContent(
        "Investor",
        "You are asked to put money or time into this. Test whether it adds up: what it costs, "
        "what it returns, and what proof there is.",
    ),
    BuiltInPerspectiveId.CUSTOMER: PerspectiveContent(
        "Customer",
        "You are the person this is for, busy and content with what you have. Say in the first "
        "person why you might not care.",
    ),
    BuiltInPerspectiveId.SCEPTIC: PerspectiveContent(
        "Sceptic",
        "Find the unstated assumption that this rests on, and name what breaks first if it is "
        "false.",
    ),
}
