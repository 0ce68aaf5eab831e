<resources>
    <color name="teal">#008080</color>
    <color name="page">#F5F5F5</color>
</resources>
