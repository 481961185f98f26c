<resources>
    <color name="page">#F6F7F9</color>
    <color name="accent">#B3264F</color>
</resources>
